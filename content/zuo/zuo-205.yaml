section: zuo-xiang
title:
  zh: 臧武仲論詰盜
subtitle:
  zh: 襄公二十一年
  en: Duke Xiang, year 21 (552 BCE)
paragraphs:
  - first: 009-474a.2
    last: 009-481a.9
    opening: 二十有一
    kind: annals
  - first: 009-483a.2
    last: 009-484a.1
    opening: 二十一年
  - first: 009-484a.2
    last: 009-484a.17
    opening: 邾庶其以
  - first: 009-484a.18
    last: 009-484a.41
    opening: 武仲曰子
  - first: 009-484a.42
    last: 009-486a.1
    opening: 夫上之所
  - first: 009-486a.2
    last: 009-487a.1
    opening: 齊侯使慶
  - first: 009-487a.2
    last: 009-488a.1
    opening: 夏楚子庚
