section: zuo-zhuang
title:
  zh: 齊魯盟于柯
subtitle:
  zh: 莊公十三年
  en: Duke Zhuang, year 13 (681 BCE)
paragraphs:
  - first: 003-141a.2
    last: 003-144a.3
    opening: 十有三年
    kind: annals
  - first: 003-146a.2
    last: 003-149a.1
    opening: 十三年春
