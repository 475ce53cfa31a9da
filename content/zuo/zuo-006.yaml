section: zuo-yin
title:
  zh: 臧僖伯諫觀魚
subtitle:
  zh: 隱公五年
  en: Duke Yin, year 5 (718 BCE)
paragraphs:
  - first: 001-89a.2
    last: 001-96a.2
    opening: 五年春公
    kind: annals
  - first: 001-98a.2
    last: 001-98a.22
    opening: 五年春公
  - first: 001-98a.23
    last: 001-99a.1
    opening: 三年而治
  - first: 001-99a.2
    last: 001-101a.1
    opening: 曲沃莊伯
  - first: 001-101a.2
    last: 001-104a.1
    opening: 四月鄭人
  - first: 001-104a.2
    last: 001-105a.1
    opening: 九月考仲
  - first: 001-105a.2
    last: 001-106a.1
    opening: 宋人取邾
  - first: 001-106a.2
    last: 001-108a.1
    opening: 冬十二月
