section: zuo-xiang
title:
  zh: 范宣子讓中軍
subtitle:
  zh: 襄公十三年
  en: Duke Xiang, year 13 (560 BCE)
paragraphs:
  - first: 009-285a.2
    last: 009-288a.3
    opening: 十有三年
    kind: annals
  - first: 009-290a.2
    last: 009-292a.1
    opening: 十三年春
  - first: 009-292a.2
    last: 009-293a.1
    opening: 荀罃士魴
  - first: 009-293a.2
    last: 009-294a.1
    opening: 君子曰讓
  - first: 009-294a.2
    last: 009-296a.1
    opening: 楚子疾告
  - first: 009-296a.2
    last: 009-298a.1
    opening: 吳侵楚養
  - first: 009-298a.2
    last: 009-299a.1
    opening: 冬城防書
  - first: 009-299a.2
    last: 009-300a.1
    opening: 鄭良霄大
