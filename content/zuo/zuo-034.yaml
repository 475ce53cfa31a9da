section: zuo-zhuang
title:
  zh: 文姜會齊侯于禚
subtitle:
  zh: 莊公二年
  en: Duke Zhuang, year 2 (692 BCE)
paragraphs:
  - first: 003-15a.2
    last: 003-19a.3
    opening: 二年春王
    kind: annals
  - first: 003-21a.2
    last: 003-22a.1
    opening: 二年冬夫
