section: zuo-zhuang
title:
  zh: 紀季以酅入齊
subtitle:
  zh: 莊公三年
  en: Duke Zhuang, year 3 (691 BCE)
paragraphs:
  - first: 003-23a.2
    last: 003-27a.3
    opening: 三年春王
    kind: annals
  - first: 003-29a.2
    last: 003-34a.1
    opening: 三年春溺
