section: zuo-zhuang
title:
  zh: 鮑叔薦管仲
subtitle:
  zh: 莊公九年
  en: Duke Zhuang, year 9 (685 BCE)
paragraphs:
  - first: 003-92a.2
    last: 003-98a.3
    opening: 九年春齊
    kind: annals
  - first: 003-100a.2
    last: 003-104a.1
    opening: 九年春雍
  - first: 003-104a.2
    last: 003-105a.1
    opening: 鮑叔帥師
