section: zuo-zhao
title:
  zh: 陳鮑逐欒高
subtitle:
  zh: 昭公十年
  en: Duke Zhao, year 10 (532 BCE)
paragraphs:
  - first: 010-242a.2
    last: 010-247a.3
    opening: 十年春王
    kind: annals
  - first: 010-249a.2
    last: 010-250a.1
    opening: 十年春王
  - first: 010-250a.2
    last: 010-251a.17
    opening: 齊惠欒高
  - first: 010-251a.18
    last: 010-252a.19
    opening: 陳鮑方睦
  - first: 010-252a.20
    last: 010-254a.4
    opening: 五月庚辰
  - first: 010-254a.5
    last: 010-255a.1
    opening: 子商亦如
  - first: 010-255a.2
    last: 010-256a.1
    opening: 秋七月平
  - first: 010-256a.2
    last: 010-258a.5
    opening: 戊子晉平
  - first: 010-258a.6
    last: 010-260a.1
    opening: 叔向辭之
  - first: 010-260a.2
    last: 010-261a.1
    opening: 昭子至自
  - first: 010-261a.2
    last: 010-262a.1
    opening: 冬十二月
