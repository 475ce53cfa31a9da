section: zuo-ai
title:
  zh: 越人侵楚誤吳
subtitle:
  zh: 哀公十九年
  en: Duke Ai, year 19 (476 BCE)
paragraphs:
  - first: 012-323a.2
    last: 012-326a.1
    opening: 十九年春
