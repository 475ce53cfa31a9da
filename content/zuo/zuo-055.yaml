section: zuo-zhuang
title:
  zh: 曹劌諫觀社
subtitle:
  zh: 莊公二十三年
  en: Duke Zhuang, year 23 (671 BCE)
corrections:
  - {segment: 003-261a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 003-250a.2
    last: 003-259a.3
    opening: 二十有三
    kind: annals
  - first: 003-261a.2
    last: 003-262a.1
    opening: 二十三年
  - first: 003-262a.2
    last: 003-264a.1
    opening: 晉桓莊之
