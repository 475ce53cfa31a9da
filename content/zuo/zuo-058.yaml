section: zuo-zhuang
title:
  zh: 士蒍城絳
subtitle:
  zh: 莊公二十六年
  en: Duke Zhuang, year 26 (668 BCE)
paragraphs:
  - first: 003-294a.2
    last: 003-298a.3
    opening: 二十有六
    kind: annals
  - first: 003-300a.2
    last: 003-303a.1
    opening: 二十六年
