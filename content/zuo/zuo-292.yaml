section: zuo-ding
title:
  zh: 申包胥以秦師救楚
subtitle:
  zh: 定公五年
  en: Duke Ding, year 5 (505 BCE)
corrections:
  - {segment: 011-91a.1, old: 敗, new: 役, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-72a.2
    last: 011-77a.3
    opening: 五年春王
    kind: annals
  - first: 011-79a.2
    last: 011-82a.1
    opening: 五年春王
  - first: 011-82a.2
    last: 011-83a.1
    opening: 六月季平
  - first: 011-83a.2
    last: 011-85a.8
    opening: 申包胥以
  - first: 011-85a.9
    last: 011-86a.1
    opening: 吳師敗楚
  - first: 011-86a.2
    last: 011-87a.1
    opening: 乙亥陽虎
  - first: 011-87a.2
    last: 011-88a.14
    opening: 楚子入于
  - first: 011-88a.15
    last: 011-88a.30
    opening: 王賞鬭辛
  - first: 011-88a.31
    last: 011-90a.1
    opening: 王將嫁季
  - first: 011-90a.2
    last: 011-91a.1
    opening: 晉士鞅圍
