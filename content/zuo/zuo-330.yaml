section: zuo-ai
title:
  zh: 齊人責稽首
subtitle:
  zh: 哀公二十一年
  en: Duke Ai, year 21 (474 BCE)
paragraphs:
  - first: 012-331a.2
    last: 012-332a.1
    opening: 二十一年
  - first: 012-332a.2
    last: 012-334a.1
    opening: 秋八月公
