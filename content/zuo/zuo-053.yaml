section: zuo-zhuang
title:
  zh: 鄭虢納惠王
subtitle:
  zh: 莊公二十一年
  en: Duke Zhuang, year 21 (673 BCE)
paragraphs:
  - first: 003-225a.2
    last: 003-228a.3
    opening: 二十有一
    kind: annals
  - first: 003-230a.2
    last: 003-235a.1
    opening: 二十一年
