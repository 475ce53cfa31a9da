section: zuo-xi
title:
  zh: 晉文公蒐于被廬
subtitle:
  zh: 僖公二十七年
  en: Duke Xi, year 27 (633 BCE)
paragraphs:
  - first: 005-439a.2
    last: 005-444a.4
    opening: 二十有七
    kind: annals
  - first: 005-446a.2
    last: 005-449a.1
    opening: 二十七年
  - first: 005-449a.2
    last: 005-450a.1
    opening: 楚子將圍
  - first: 005-450a.2
    last: 005-450a.22
    opening: 冬楚子及
  - first: 005-450a.23
    last: 005-451a.7
    opening: 趙衰曰郤
  - first: 005-451a.8
    last: 005-452a.1
    opening: 於是乎出
