section: zuo-min
title:
  zh: 慶父不死魯難未已
subtitle:
  zh: 閔公元年
  en: Duke Min, year 1 (661 BCE)
paragraphs:
  - first: 004-2a.2
    last: 004-6a.3
    opening: 元年春王
    kind: annals
  - first: 004-8a.2
    last: 004-12a.1
    opening: 元年春不
  - first: 004-12a.2
    last: 004-14a.1
    opening: 冬齊仲孫
  - first: 004-14a.2
    last: 004-16a.1
    opening: 晉侯作二
  - first: 004-16a.2
    last: 004-18a.1
    opening: 卜偃曰畢
