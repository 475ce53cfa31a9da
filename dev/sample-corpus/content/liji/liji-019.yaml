section: liji-learning-and-music
title: {zh: 學記, en: Record of Learning}
aliases:
- Xue Ji
- 教學相長
translationSource: liji-english.txt
introduction:
  zh: 專門討論教育的一篇，談到教學的目的、制度和方法。這裡節選開頭的兩個比喻：玉要雕琢才成器，美食要嘗過才知味，由此引出教與學互相促進的道理。
  en: A treatise on the aims and methods of education. These excerpts use two comparisons, uncut jade and untasted food, to arrive at the idea that teaching and learning advance each other.
anthology: 一塊玉不經雕琢，做不成器物；一桌好菜不去品嘗，不知道滋味。道理也是這樣，不學就不明白它好在哪裡。真正學起來，才發現自己懂得太少；等到去教別人，才發現有些地方還講不通。所以教和學總是彼此推動的。
paragraphs:
- first: 019-1
  last: 019-1
  opening: 玉不琢不
  translation: 7
  vernacular: 玉不經雕琢，不能成為器物；人不學習，不會懂得道理。
  famousLines:
  - {lemma: 玉不琢，不成器, english: Jade that is not carved makes no vessel.}
- first: 019-2
  last: 019-2
  opening: 雖有嘉肴
  translation: 8
  vernacular: 即使有美味的菜，不吃就不知道它的甘美；即使有最好的道理，不學就不知道它的好處。所以學了才知道不足，教了才知道困惑。知道不足，才能反省自己；知道困惑，才能勉勵自己。所以說：教和學是互相促進的。
  variants:
  - lemma: 肴
    kind: graphic
    text: 餚
    note:
      zh: 「肴」又寫作「餚」，指做熟的魚肉。
      en: 肴, a cooked dish, is also written 餚.
  famousLines:
  - {lemma: 教學相長也, english: Teaching and learning advance each other.}
