section: zuo-ai
title:
  zh: 釁夏諫以妾為夫人
subtitle:
  zh: 哀公二十四年
  en: Duke Ai, year 24 (471 BCE)
paragraphs:
  - first: 012-344a.2
    last: 012-345a.1
    opening: 二十四年
  - first: 012-345a.2
    last: 012-346a.1
    opening: 邾子又無
  - first: 012-346a.2
    last: 012-347a.1
    opening: 公子荊之
  - first: 012-347a.2
    last: 012-348a.1
    opening: 閏月公如
