section: zuo-xi
title:
  zh: 甯俞貨醫
subtitle:
  zh: 僖公三十年
  en: Duke Xi, year 30 (630 BCE)
paragraphs:
  - first: 005-516a.2
    last: 005-522a.3
    opening: 三十年春
    kind: annals
  - first: 005-524a.2
    last: 005-525a.1
    opening: 三十年春
  - first: 005-525a.2
    last: 005-527a.1
    opening: 晉侯使醫
