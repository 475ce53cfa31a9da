section: zuo-ai
title:
  zh: 吳齊艾陵之戰
subtitle:
  zh: 哀公十一年
  en: Duke Ai, year 11 (484 BCE)
paragraphs:
  - first: 012-188a.2
    last: 012-189a.1
    opening: 為郊戰故
  - first: 012-189a.2
    last: 012-192a.1
    opening: 甲戌戰于
