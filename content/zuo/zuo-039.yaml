section: zuo-zhuang
title:
  zh: 星隕如雨
subtitle:
  zh: 莊公七年
  en: Duke Zhuang, year 7 (687 BCE)
paragraphs:
  - first: 003-66a.2
    last: 003-70a.3
    opening: 七年春夫
    kind: annals
  - first: 003-72a.2
    last: 003-75a.1
    opening: 七年春文
