section: zuo-ai
title:
  zh: 越王句踐滅吳
subtitle:
  zh: 哀公二十二年
  en: Duke Ai, year 22 (473 BCE)
paragraphs:
  - first: 012-335a.2
    last: 012-337a.1
    opening: 二十二年
