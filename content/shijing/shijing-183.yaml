section: shijing-xiao-ya-hong-yan
title: {zh: 沔水, en: The Swollen River}
aliases: [朝宗于海, Mian Shui]
translationSource: corpus/shijing/shijing188.txt
introduction:
  zh: 眼看禍亂將起、謠言四布，卻沒有人肯放在心上。《毛詩序》的傳統說法認為是規勸宣王。流水有海可歸，飛隼有處可止，反襯人的坐立不安。末章比前兩章少了開頭兩句，朱熹懷疑有脫文。
  en: Disorder and rumor are spreading, and nobody will think about it. The Mao preface traditionally reads this as advice to King Xuan. Rivers have the sea and the falcon its perch, but the speaker cannot sit still. The last stanza is a couplet short, perhaps through loss.
anthology: 滿滿的河水知道往大海流，疾飛的鷹也知道在哪裡落腳。可是我的兄弟、同鄉和朋友們，眼看天下要亂，竟沒有一個肯想一想。難道你們都沒有父母嗎？我想到那些不守法度的人，就坐也不是，走也不是。謠言沒有人制止，朋友啊，各自小心吧，讒言就要起來了。
paragraphs:
  - first: 018-15a.2
    last: 018-16a.1
    opening: 沔彼流水
    lines:
      - {last: 018-15a.3, translation: 8-9}
      - {last: 018-15a.5, translation: 10-11}
      - {last: 018-15a.7, translation: 12-13}
      - {last: 018-16a.1, translation: 14-15}
    vernacular: 那滿滿的流水，像朝見一樣奔向大海。那疾飛的鷹隼，時而飛翔，時而停歇。可嘆我的兄弟，還有國人和各位朋友。沒有人肯憂念禍亂，可是誰沒有父母呢？
  - first: 018-16a.2
    last: 018-17a.1
    opening: 沔彼流水
    lines:
      - {last: 018-16a.3, translation: 20-21}
      - {last: 018-16a.5, translation: 22-23}
      - {last: 018-16a.7, translation: 24-25}
      - {last: 018-17a.1, translation: 26-27}
    vernacular: 那滿滿的流水，水勢浩浩蕩蕩。那疾飛的鷹隼，時而飛翔，時而高揚。想到那些不守正道的人，我起來又走動，坐立不安。心裡的憂愁啊，無法止息，無法忘記。
    variants:
      - lemma: 蹟
        kind: graphic
        text: 迹
        note:
          zh: 「蹟」同「迹」，「不蹟」是不循著正道走。
          en: 蹟 is the same as 迹, “track.” The phrase means those who will not keep to the path.
  - first: 018-17a.2
    last: 018-18a.1
    opening: 鴥彼飛隼
    lines:
      - {last: 018-17a.3, translation: 32-33}
      - {last: 018-17a.5, translation: 34-35}
      - {last: 018-18a.1, translation: 36-37}
    vernacular: 那疾飛的鷹隼，沿著那山陵飛去。民間的謠言，怎麼沒有人制止？我的朋友要警惕啊，讒言就要興起了。
