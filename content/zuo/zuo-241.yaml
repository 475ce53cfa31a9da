section: zuo-zhao
title:
  zh: 司馬侯論險與馬
subtitle:
  zh: 昭公四年
  en: Duke Zhao, year 4 (538 BCE)
retained:
  - {segment: 010-100a.68, text: 丕, reason: 丕鄭 is the person meant; siku-zuo agrees.}
paragraphs:
  - first: 010-92a.2
    last: 010-97a.3
    opening: 四年春王
    kind: annals
  - first: 010-99a.2
    last: 010-100a.14
    opening: 四年春王
  - first: 010-100a.15
    last: 010-100a.34
    opening: 晉侯欲勿
  - first: 010-100a.35
    last: 010-100a.59
    opening: 公曰晉有
  - first: 010-100a.60
    last: 010-100a.92
    opening: 或多難以
  - first: 010-100a.93
    last: 010-102a.1
    opening: 椒舉遂請
  - first: 010-102a.2
    last: 010-102a.26
    opening: 大雨雹季
  - first: 010-102a.27
    last: 010-103a.1
    opening: 大夫命婦
