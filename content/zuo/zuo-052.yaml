section: zuo-zhuang
title:
  zh: 王子穨樂及徧舞
subtitle:
  zh: 莊公二十年
  en: Duke Zhuang, year 20 (674 BCE)
paragraphs:
  - first: 003-217a.2
    last: 003-220a.3
    opening: 二十年春
    kind: annals
  - first: 003-222a.2
    last: 003-224a.1
    opening: 二十年春
