section: zuo-huan
title:
  zh: 屈瑕伐羅
subtitle:
  zh: 桓公十三年
  en: Duke Huan, year 13 (699 BCE)
paragraphs:
  - first: 002-191a.2
    last: 002-195a.2
    opening: 十有三年
    kind: annals
  - first: 002-197a.2
    last: 002-197a.14
    opening: 十三年春
  - first: 002-197a.15
    last: 002-199a.1
    opening: 鄧曼曰大
  - first: 002-199a.2
    last: 002-201a.1
    opening: 宋多責賂
