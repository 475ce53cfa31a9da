section: zuo-min
title:
  zh: 申生伐東山
subtitle:
  zh: 閔公二年
  en: Duke Min, year 2 (660 BCE)
paragraphs:
  - first: 004-36a.2
    last: 004-36a.26
    opening: 晉侯使大
  - first: 004-36a.27
    last: 004-38a.18
    opening: 公曰寡人
  - first: 004-38a.19
    last: 004-38a.63
    opening: 狐突歎曰
  - first: 004-38a.64
    last: 004-40a.1
    opening: 先丹木曰
  - first: 004-40a.2
    last: 004-42a.11
    opening: 成風聞成
