section: zuo-ding
title:
  zh: 晉人執宋樂祁
subtitle:
  zh: 定公六年
  en: Duke Ding, year 6 (504 BCE)
paragraphs:
  - first: 011-92a.2
    last: 011-98a.3
    opening: 六年春王
    kind: annals
  - first: 011-100a.2
    last: 011-101a.1
    opening: 六年春鄭
  - first: 011-101a.2
    last: 011-102a.1
    opening: 二月公侵
  - first: 011-102a.2
    last: 011-103a.1
    opening: 夏季桓子
  - first: 011-103a.2
    last: 011-104a.1
    opening: 四月己丑
  - first: 011-104a.2
    last: 011-105a.1
    opening: 周儋翩率
  - first: 011-105a.2
    last: 011-106a.1
    opening: 秋八月宋
  - first: 011-106a.2
    last: 011-108a.1
    opening: 陽虎又盟
