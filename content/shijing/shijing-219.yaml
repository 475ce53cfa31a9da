section: shijing-xiao-ya-fu-tian
title: {zh: 青蠅, en: The Blue Flies}
aliases: [營營青蠅, 無信讒言, Qing Ying]
translationSource: corpus/shijing/shijing224.txt
introduction:
  zh: 把進讒言的人比作嗡嗡亂飛的蒼蠅。《毛詩序》的傳統說法認為是大夫諷刺幽王。蒼蠅趕走又來，還會弄髒東西，這個比喻從此成為讒人的代稱。首章是勸告，後兩章說明害處：大到攪亂四方，小到離間你我。
  en: Slanderers are flies buzzing at the fence. The Mao preface traditionally addresses the warning to King You, and the image has meant a talebearer ever since. The harm is first as wide as the realm, then as close as “the two of us.”
anthology: 蒼蠅嗡嗡地飛來，落在籬笆上；趕一趕，牠又落到酸棗樹上；再趕，又落到榛樹上，總不肯離開這個院子。搬弄是非的人就是這樣，沒完沒了。和氣的君子啊，千萬別聽他們的。他們能把四方各國攪得大亂，也能讓你我兩個好好的人，變成仇敵。
paragraphs:
  - first: 021-58a.2
    last: 021-59a.1
    opening: 營營青蠅
    lines:
      - {last: 021-58a.3, translation: 7-8}
      - {last: 021-59a.1, translation: 9-10}
    vernacular: 嗡嗡亂飛的蒼蠅，停在籬笆上。和樂平易的君子，不要相信讒言。
    variants:
      - lemma: 樊
        kind: textual
        text: 藩
        witness: shi-kao
        note:
          zh: 《詩攷》記《漢書》引作「止于藩」，毛傳也以「藩」釋「樊」，即籬笆。
          en: The Shikao records 藩, “fence,” from the Han History, the word with which Mao glosses 樊.
      - lemma: 豈弟
        kind: textual
        text: 愷悌
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「愷悌」，是「豈弟」的後起寫法，指和樂平易。
          en: The Kaowen’s old copy has 愷悌, the later spelling of this word for “genial.”
  - first: 021-59a.2
    last: 021-60a.1
    opening: 營營青蠅
    lines:
      - {last: 021-59a.3, translation: 14-15}
      - {last: 021-60a.1, translation: 16-17}
    vernacular: 嗡嗡亂飛的蒼蠅，停在酸棗樹上。進讒言的人沒有止境，把四方各國都攪亂了。
  - first: 021-60a.2
    last: 021-61a.1
    opening: 營營青蠅
    lines:
      - {last: 021-60a.3, translation: 21-22}
      - {last: 021-61a.1, translation: 23-24}
    vernacular: 嗡嗡亂飛的蒼蠅，停在榛樹上。進讒言的人沒有止境，挑撥我們兩個人。
