section: zuo-ai
title:
  zh: 趙孟使楚隆問吳王
subtitle:
  zh: 哀公二十年
  en: Duke Ai, year 20 (475 BCE)
paragraphs:
  - first: 012-327a.2
    last: 012-329a.1
    opening: 二十年春
  - first: 012-329a.2
    last: 012-329a.18
    opening: 十一月越
  - first: 012-329a.19
    last: 012-329a.48
    opening: 楚隆曰若
  - first: 012-329a.49
    last: 012-330a.1
    opening: 與之一簞
