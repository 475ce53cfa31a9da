section: shijing-wei-feng
title: {zh: 十畝之間, en: Among the Ten Acres}
aliases: [桑者閑閑, Shi Mu Zhi Jian]
translationSource: corpus/shijing/shijing112.txt
introduction:
  zh: 桑園裡的人悠閒下來，招呼同伴一起回去。《毛詩序》的傳統說法認為魏國土地被削，百姓無處安居；朱熹讀作賢者相約歸隱，今人多看作採桑女收工的歌。六句都以「兮」字收尾，聲調和歸途的腳步一樣舒緩。
  en: Mulberry pickers finish at their ease and call to each other to go home. The Mao preface traditionally finds people crowded on shrinking land; Zhu Xi hears officials planning to retire. Every phrase ends on the same drawn-out syllable, as unhurried as the walk.
anthology: 太陽偏西，十畝大的桑園裡，筐子一只只都滿了。採桑的人直起腰來，不再趕活，三三兩兩地說著閒話。有人隔著樹喊：走吧，我同你一道回去。園子外邊的人也正收拾東西，應聲跟了上來。一行人慢悠悠地走遠，把笑語聲留在桑林裡。
paragraphs:
  - first: 009-25a.2
    last: 009-25a.4
    opening: 十畝之間
    lines:
      - {last: 009-25a.4, translation: 6-8}
    vernacular: 十畝桑園裡面啊，採桑的人從容悠閒啊，走吧，我同你一起回去啊。
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
    variants:
      - lemma: 還
        kind: textual
        text: 旋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「旋」，即回去，可證「還」的舊讀。
          en: The Shiwen records 旋, “to go back,” confirming the old reading of 還.
  - first: 009-26a.2
    last: 009-26a.4
    opening: 十畝之外
    lines:
      - {last: 009-26a.4, translation: 12-14}
    vernacular: 十畝桑園外面啊，採桑的人和樂自在啊，走吧，我同你一起離開啊。
