section: zuo-xiang
title:
  zh: 甯惠子遺命
subtitle:
  zh: 襄公二十年
  en: Duke Xiang, year 20 (553 BCE)
paragraphs:
  - first: 009-454a.2
    last: 009-462a.2
    opening: 二十年春
    kind: annals
  - first: 009-464a.2
    last: 009-467a.1
    opening: 二十年春
  - first: 009-467a.2
    last: 009-470a.1
    opening: 蔡公子燮
  - first: 009-470a.2
    last: 009-472a.1
    opening: 齊子初聘
  - first: 009-472a.2
    last: 009-473a.1
    opening: 衛甯惠子
