section: zuo-xiang
title:
  zh: 靈王求后于齊
subtitle:
  zh: 襄公十二年
  en: Duke Xiang, year 12 (561 BCE)
paragraphs:
  - first: 009-270a.2
    last: 009-275a.2
    opening: 十有二年
    kind: annals
  - first: 009-277a.2
    last: 009-279a.1
    opening: 十二年春
  - first: 009-279a.2
    last: 009-280a.1
    opening: 秋吳子壽
  - first: 009-280a.2
    last: 009-281a.1
    opening: 冬楚子囊
  - first: 009-281a.2
    last: 009-284a.1
    opening: 靈王求后
