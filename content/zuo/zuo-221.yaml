section: zuo-xiang
title:
  zh: 崔氏之滅
subtitle:
  zh: 襄公二十七年
  en: Duke Xiang, year 27 (546 BCE)
paragraphs:
  - first: 009-687a.2
    last: 009-688a.1
    opening: 齊崔杼生
  - first: 009-688a.2
    last: 009-689a.1
    opening: 九月庚辰
  - first: 009-689a.2
    last: 009-692a.1
    opening: 楚薳罷如
