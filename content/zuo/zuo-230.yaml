section: zuo-xiang
title:
  zh: 子產壞晉館垣
subtitle:
  zh: 襄公三十一年
  en: Duke Xiang, year 31 (542 BCE)
corrections:
  - {segment: 009-824a.2, old: 莒犂比, new: 莒犁比, reason: Rare graphic form of 犁.}
  - {segment: 009-824a.5, old: 犂比, new: 犁比, reason: Rare graphic form of 犁.}
  - {segment: 009-825a.25, old: 子、, new: 子，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-820a.2
    last: 009-821a.39
    opening: 癸酉葬襄
  - first: 009-821a.40
    last: 009-821a.76
    opening: 其輸之則
  - first: 009-821a.77
    last: 009-821a.95
    opening: 今銅鞮之
  - first: 009-821a.96
    last: 009-823a.1
    opening: 文伯復命
  - first: 009-823a.2
    last: 009-825a.1
    opening: 鄭子皮使
  - first: 009-825a.2
    last: 009-826a.1
    opening: 吳子使屈
  - first: 009-826a.2
    last: 009-827a.1
    opening: 十二月北
  - first: 009-827a.2
    last: 009-828a.1
    opening: 子產之從
