section: zuo-zhuang
title:
  zh: 齊桓公始霸
subtitle:
  zh: 莊公十五年
  en: Duke Zhuang, year 15 (679 BCE)
paragraphs:
  - first: 003-163a.2
    last: 003-167a.2
    opening: 十有五年
    kind: annals
  - first: 003-169a.2
    last: 003-171a.1
    opening: 十五年春
