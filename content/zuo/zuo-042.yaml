section: zuo-zhuang
title:
  zh: 曹劌論戰
subtitle:
  zh: 莊公十年
  en: Duke Zhuang, year 10 (684 BCE)
paragraphs:
  - first: 003-106a.2
    last: 003-111a.4
    opening: 十年春王
    kind: annals
  - first: 003-113a.2
    last: 003-114a.1
    opening: 十年春齊
  - first: 003-114a.2
    last: 003-116a.1
    opening: 公與之乘
  - first: 003-116a.2
    last: 003-117a.1
    opening: 夏六月齊
  - first: 003-117a.2
    last: 003-118a.1
    opening: 蔡哀侯娶
  - first: 003-118a.2
    last: 003-119a.1
    opening: 齊侯之出
