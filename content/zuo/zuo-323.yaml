section: zuo-ai
title:
  zh: 子路結纓
subtitle:
  zh: 哀公十五年
  en: Duke Ai, year 15 (480 BCE)
paragraphs:
  - first: 012-282a.2
    last: 012-283a.1
    opening: 衛孔圉取
  - first: 012-283a.2
    last: 012-284a.1
    opening: 閏月良夫
  - first: 012-284a.2
    last: 012-284a.30
    opening: 季子將入
  - first: 012-284a.31
    last: 012-286a.1
    opening: 大子聞之
