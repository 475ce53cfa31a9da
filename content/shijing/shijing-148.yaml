section: shijing-kuai-feng
title: {zh: 隰有萇楚, en: The Vine in the Lowland}
aliases: [樂子之無知, Xi You Chang Chu]
translationSource: corpus/shijing/shijing149.txt
introduction:
  zh: 對著一株柔美的羊桃說：真羨慕你沒有知覺，沒有家室。《毛詩序》的傳統說法認為國人痛恨國君淫恣，思慕沒有情慾的人；朱熹則認為是政煩賦重，人不如草木。詩一句也不訴苦，生活的沉重全從羨慕裡透出來。
  en: The speaker envies a glossy young plant because it has no mind and no family. The Mao preface traditionally finds disgust with a lustful ruler; Zhu Xi hears people crushed by taxes. No hardship is described, and we must infer it all from the envy.
anthology: 窪地裡長著一株羊桃，枝條軟軟的，葉子嫩得發亮，到時候開花，到時候結果。一個滿面愁容的人在它旁邊站了很久，忽然對它說起話來：你真好啊，什麼都不知道，也就什麼都不用愁；沒有家，沒有妻兒，也就不必眼看著他們跟你受苦。
translationCorrections:
  - {line: 7, old: grouds, new: grounds, reason: Misspelling.}
paragraphs:
  - first: 013-15a.2
    last: 013-16a.1
    opening: 隰有萇楚
    lines:
      - {last: 013-15a.3, translation: 7-8}
      - {last: 013-16a.1, translation: 9-10}
    vernacular: 低濕的地方有羊桃，它的枝條柔美多姿。又鮮嫩又潤澤，真羨慕你沒有知覺。
    readings:
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 猗儺
        kind: loan
        text: 婀娜
        note:
          zh: 「猗儺」讀ē nuó，就是後來的「婀娜」，形容柔美。
          en: 猗儺, read ē nuó, is the word later written 婀娜, “supple and graceful.”
  - first: 013-16a.2
    last: 013-17a.1
    opening: 隰有萇楚
    lines:
      - {last: 013-16a.3, translation: 14-15}
      - {last: 013-17a.1, translation: 16-17}
    vernacular: 低濕的地方有羊桃，它的花朵柔美多姿。又鮮嫩又潤澤，真羨慕你沒有家庭。
    readings:
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 猗儺
        kind: textual
        text: 旖旎
        witness: shi-kao
        note:
          zh: 《詩攷》記《楚辭章句》引作「旖旎其華」，是同一個聯綿詞的另一種寫法。
          en: The Shikao records 旖旎 from Wang Yi’s Chuci commentary, another spelling of the same binome for graceful growth.
  - first: 013-17a.2
    last: 013-18a.1
    opening: 隰有萇楚
    lines:
      - {last: 013-17a.3, translation: 21-22}
      - {last: 013-18a.1, translation: 23-24}
    vernacular: 低濕的地方有羊桃，它的果實柔美多姿。又鮮嫩又潤澤，真羨慕你沒有妻室。
    readings:
      - {lemma: 樂, pinyin: lè}
