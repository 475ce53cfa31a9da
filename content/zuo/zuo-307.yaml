section: zuo-ai
title:
  zh: 楚人誘執蠻子
subtitle:
  zh: 哀公四年
  en: Duke Ai, year 4 (491 BCE)
paragraphs:
  - first: 012-52a.2
    last: 012-62a.2
    opening: 四年春王
    kind: annals
  - first: 012-64a.2
    last: 012-65a.1
    opening: 四年春蔡
  - first: 012-65a.2
    last: 012-65a.17
    opening: 夏楚人既
  - first: 012-65a.18
    last: 012-66a.1
    opening: 左師軍于
  - first: 012-66a.2
    last: 012-67a.1
    opening: 秋七月齊
