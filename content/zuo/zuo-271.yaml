section: zuo-zhao
title:
  zh: 吳楚雞父之戰
subtitle:
  zh: 昭公二十三年
  en: Duke Zhao, year 23 (519 BCE)
corrections:
  - {segment: 010-554a.2, old: 取, new: 聚, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-540a.2
    last: 010-549a.6
    opening: 二十有三
    kind: annals
  - first: 010-551a.2
    last: 010-552a.1
    opening: 二十三年
  - first: 010-552a.2
    last: 010-553a.8
    opening: 邾人城翼
  - first: 010-553a.9
    last: 010-554a.27
    opening: 晉人使與
  - first: 010-554a.28
    last: 010-556a.1
    opening: 先歸邾子
  - first: 010-556a.2
    last: 010-557a.1
    opening: 夏四月乙
  - first: 010-557a.2
    last: 010-558a.1
    opening: 莒子庚輿
  - first: 010-558a.2
    last: 010-558a.37
    opening: 吳人伐州
  - first: 010-558a.38
    last: 010-560a.1
    opening: 吳子以罪
  - first: 010-560a.2
    last: 010-561a.1
    opening: 八月丁酉
  - first: 010-561a.2
    last: 010-563a.1
    opening: 楚大子建
  - first: 010-563a.2
    last: 010-563a.26
    opening: 楚囊瓦為
  - first: 010-563a.27
    last: 010-564a.1
    opening: 昔梁伯溝
