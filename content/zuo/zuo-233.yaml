section: zuo-xiang
title:
  zh: 北宮文子論威儀
subtitle:
  zh: 襄公三十一年
  en: Duke Xiang, year 31 (542 BCE)
paragraphs:
  - first: 009-831a.2
    last: 009-831a.25
    opening: 衛侯在楚
  - first: 009-831a.26
    last: 009-831a.62
    opening: 公曰善哉
  - first: 009-831a.63
    last: 009-831a.90
    opening: 紂囚文王
