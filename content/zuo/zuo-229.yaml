section: zuo-xiang
title:
  zh: 穆叔論趙孟語偷
subtitle:
  zh: 襄公三十一年
  en: Duke Xiang, year 31 (542 BCE)
paragraphs:
  - first: 009-804a.2
    last: 009-810a.3
    opening: 三十有一
    kind: annals
  - first: 009-812a.2
    last: 009-812a.31
    opening: 三十一年
  - first: 009-812a.32
    last: 009-813a.1
    opening: 穆叔出而
  - first: 009-813a.2
    last: 009-814a.1
    opening: 齊子尾害
  - first: 009-814a.2
    last: 009-817a.1
    opening: 公作楚宮
  - first: 009-817a.2
    last: 009-819a.1
    opening: 己亥孟孝
  - first: 009-819a.2
    last: 009-820a.1
    opening: 冬十月滕
