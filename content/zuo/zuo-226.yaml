section: zuo-xiang
title:
  zh: 絳縣老人
subtitle:
  zh: 襄公三十年
  en: Duke Xiang, year 30 (543 BCE)
paragraphs:
  - first: 009-767a.2
    last: 009-775a.14
    opening: 三十年春
    kind: annals
  - first: 009-777a.2
    last: 009-778a.1
    opening: 三十年春
  - first: 009-778a.2
    last: 009-779a.1
    opening: 子產相鄭
  - first: 009-779a.2
    last: 009-779a.25
    opening: 二月癸未
  - first: 009-779a.26
    last: 009-780a.1
    opening: 史趙曰亥
  - first: 009-780a.2
    last: 009-781a.1
    opening: 於是魯使
  - first: 009-781a.2
    last: 009-783a.1
    opening: 夏四月己
  - first: 009-783a.2
    last: 009-784a.1
    opening: 初王儋季
  - first: 009-784a.2
    last: 009-785a.1
    opening: 或叫于宋
  - first: 009-785a.2
    last: 009-787a.1
    opening: 六月鄭子
