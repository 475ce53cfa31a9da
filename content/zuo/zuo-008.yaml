section: zuo-yin
title:
  zh: 陳五父如鄭涖盟
subtitle:
  zh: 隱公七年
  en: Duke Yin, year 7 (716 BCE)
paragraphs:
  - first: 001-124a.2
    last: 001-129a.4
    opening: 七年春王
    kind: annals
  - first: 001-131a.2
    last: 001-136a.1
    opening: 七年春滕
  - first: 001-136a.2
    last: 001-139a.1
    opening: 陳及鄭平
