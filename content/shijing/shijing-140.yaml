section: shijing-chen-feng
title: {zh: 東門之楊, en: The Poplars at the East Gate}
aliases: [昏以為期, Dong Men Zhi Yang]
translationSource: corpus/shijing/shijing141.txt
introduction:
  zh: 約好黃昏相見，星星已經亮了，人還沒有來。《毛詩序》的傳統說法認為諷刺婚姻失時，男方親迎而女方不至。詩裡不說等待，也不說失望，只有茂密的樹葉和明亮的星；兩個時刻之間的空白，留給讀者去填。
  en: 'They were to meet at dusk, and now the bright star is shining. The Mao preface traditionally tells of a bride who failed to appear. Neither waiting nor disappointment is mentioned: there are only leaves, a time agreed and a star that shows how late it is.'
anthology: 說好了黃昏時在東門外的楊樹下見面，他早早就到了。天色暗下來，滿樹的葉子在風裡響，每響一陣，他都以為是腳步聲。後來城門關了，路上再沒有行人，他還靠著樹站著。不知過了多久，他抬起頭，看見那顆啟明星已經亮晶晶地掛在天上。
paragraphs:
  - first: 012-27a.2
    last: 012-27a.5
    opening: 東門之楊
    lines:
      - {last: 012-27a.3, translation: 7-8}
      - {last: 012-27a.5, translation: 9-10}
    vernacular: 東門外的楊樹，葉子長得多麼茂盛。約定在黃昏相會，如今啟明星已經閃閃發光。
  - first: 012-28a.2
    last: 012-28a.5
    opening: 東門之楊
    lines:
      - {last: 012-28a.3, translation: 14-15}
      - {last: 012-28a.5, translation: 16-17}
    vernacular: 東門外的楊樹，葉子長得多麼濃密。約定在黃昏相會，如今啟明星已經明明亮亮。
    readings:
      - {lemma: 肺肺, pinyin: pèi pèi, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 肺肺
        kind: loan
        text: 芾芾
        note:
          zh: 「肺肺」讀pèi，是借音的疊字，如同「芾芾」，形容枝葉茂盛，與肺臟無關。
          en: 肺肺, read pèi, is borrowed for its sound, like 芾芾, to describe thick foliage. It has nothing to do with lungs.
