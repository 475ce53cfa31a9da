section: zuo-zhao
title:
  zh: 晏子論禳彗
subtitle:
  zh: 昭公二十六年
  en: Duke Zhao, year 26 (516 BCE)
paragraphs:
  - first: 010-640a.2
    last: 010-641a.1
    opening: 齊有彗星
  - first: 010-641a.2
    last: 010-641a.27
    opening: 齊侯與晏
  - first: 010-641a.28
    last: 010-642a.1
    opening: 公曰善哉
