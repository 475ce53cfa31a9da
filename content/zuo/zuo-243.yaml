section: zuo-zhao
title:
  zh: 豎牛亂叔孫氏
subtitle:
  zh: 昭公四年
  en: Duke Zhao, year 4 (538 BCE)
paragraphs:
  - first: 010-114a.2
    last: 010-115a.9
    opening: 初穆子去
  - first: 010-115a.10
    last: 010-116a.20
    opening: 召而見之
  - first: 010-116a.21
    last: 010-116a.59
    opening: 怒將往牛
  - first: 010-116a.60
    last: 010-117a.12
    opening: 十二月癸
  - first: 010-117a.13
    last: 010-119a.1
    opening: 季孫曰然
