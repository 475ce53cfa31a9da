section: shijing-wang-feng
title: {zh: 丘中有麻, en: Hemp on the Hill}
aliases: [Qiu Zhong You Ma]
translationSource: corpus/shijing/shijing075.txt
introduction:
  zh: 在長著麻、麥、李樹的山丘上，盼望一個人到來。《毛詩序》的傳統說法認為周莊王放逐賢人，國人思念他們；朱熹則讀作女子等候情人。「留」在毛傳是姓氏，在朱熹是挽留，理雅各從後說，白話從前說。
  en: On a hill of hemp, wheat and plum trees, someone waits. The Mao preface traditionally says the people missed worthy men banished by King Zhuang; Zhu Xi hears a waiting woman. The word 留 is a surname for Mao and the vernacular, but “detain” for Legge.
anthology: 山坡上的麻長高了，她在那裡等留家的那個人，盼他慢悠悠地走上來。麥子熟了，她又在那裡等，還備好了吃的。到了李子掛滿枝頭的時候，他終於來了，把一塊黑亮的佩玉放在她手裡。山坡上換了三樣景致，她等的心一直沒有換過。
corrections:
  - {segment: 006-55a.4, old: 嗟？, new: 嗟，, reason: Verse punctuation.}
  - {segment: 006-56a.4, old: 國？, new: 國，, reason: Verse punctuation.}
  - {segment: 006-57a.4, old: 子？, new: 子，, reason: Verse punctuation.}
paragraphs:
  - first: 006-55a.2
    last: 006-56a.1
    opening: 丘中有麻
    lines:
      - {last: 006-55a.3, translation: 7-8}
      - {last: 006-56a.1, translation: 9-10}
    vernacular: 山丘上長著麻，那裡有留家的子嗟。那留家的子嗟啊，願他從從容容地走來。
    readings:
      - {lemma: 將, pinyin: qiāng}
  - first: 006-56a.2
    last: 006-57a.1
    opening: 丘中有麥
    lines:
      - {last: 006-56a.3, translation: 14-15}
      - {last: 006-57a.1, translation: 16-17}
    vernacular: 山丘上長著麥子，那裡有留家的子國。那留家的子國啊，願他來同我一起吃飯。
    readings:
      - {lemma: 將, pinyin: qiāng}
    variants:
      - lemma: 將其
        kind: textual
        text: 其將
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「其將來食」，語序一換，「將」便像是將要，而不是祈願。
          en: The Kaowen’s old copy reverses two words, so that 將 reads as “he is going to” rather than “may he.”
  - first: 006-57a.2
    last: 006-58a.1
    opening: 丘中有李
    lines:
      - {last: 006-57a.3, translation: 21-22}
      - {last: 006-58a.1, translation: 23-24}
    vernacular: 山丘上長著李樹，那裡有留家的那個人。那留家的那個人啊，送給我黑玉做的佩飾。
