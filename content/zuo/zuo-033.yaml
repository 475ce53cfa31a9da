section: zuo-zhuang
title:
  zh: 文姜孫于齊
subtitle:
  zh: 莊公元年
  en: Duke Zhuang, year 1 (693 BCE)
paragraphs:
  - first: 003-2a.2
    last: 003-9a.3
    opening: 元年春王
    kind: annals
  - first: 003-11a.2
    last: 003-14a.1
    opening: 元年春不
