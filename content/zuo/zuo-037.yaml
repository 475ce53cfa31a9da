section: zuo-zhuang
title:
  zh: 諸侯伐衛納惠公
subtitle:
  zh: 莊公五年
  en: Duke Zhuang, year 5 (689 BCE)
paragraphs:
  - first: 003-46a.2
    last: 003-49a.6
    opening: 五年春王
    kind: annals
  - first: 003-51a.2
    last: 003-53a.1
    opening: 五年秋郳
