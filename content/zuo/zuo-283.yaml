section: zuo-zhao
title:
  zh: 晉鑄刑鼎
subtitle:
  zh: 昭公二十九年
  en: Duke Zhao, year 29 (513 BCE)
paragraphs:
  - first: 010-694a.2
    last: 010-695a.25
    opening: 冬晉趙鞅
  - first: 010-695a.26
    last: 010-696a.1
    opening: 蔡史墨曰
