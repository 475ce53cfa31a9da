section: zuo-xi
title:
  zh: 蔡姬蕩舟
subtitle:
  zh: 僖公三年
  en: Duke Xi, year 3 (657 BCE)
paragraphs:
  - first: 005-35a.2
    last: 005-41a.2
    opening: 三年春王
    kind: annals
  - first: 005-43a.2
    last: 005-48a.1
    opening: 三年春不
