section: zuo-zhao
title:
  zh: 子革對靈王
subtitle:
  zh: 昭公十二年
  en: Duke Zhao, year 12 (530 BCE)
paragraphs:
  - first: 010-319a.2
    last: 010-319a.12
    opening: 楚子狩于
  - first: 010-319a.13
    last: 010-319a.38
    opening: 僕析父從
  - first: 010-319a.39
    last: 010-319a.74
    opening: 王曰昔我
  - first: 010-319a.75
    last: 010-321a.1
    opening: 王出復語
  - first: 010-321a.2
    last: 010-322a.1
    opening: 晉伐鮮虞
