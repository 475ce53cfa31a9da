section: zuo-zhao
title:
  zh: 王子朝告諸侯
subtitle:
  zh: 昭公二十六年
  en: Duke Zhao, year 26 (516 BCE)
paragraphs:
  - first: 010-635a.2
    last: 010-635a.17
    opening: 冬十月丙
  - first: 010-635a.18
    last: 010-636a.20
    opening: 甲戌盟于
  - first: 010-636a.21
    last: 010-636a.42
    opening: 諸侯釋位
  - first: 010-636a.43
    last: 010-637a.20
    opening: 在定王六
  - first: 010-637a.21
    last: 010-640a.1
    opening: 茲不穀震
