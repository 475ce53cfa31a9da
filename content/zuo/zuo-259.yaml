section: zuo-zhao
title:
  zh: 籍談數典忘祖
subtitle:
  zh: 昭公十五年
  en: Duke Zhao, year 15 (527 BCE)
corrections:
  - {segment: 010-380a.3, old: 大事, new: 有事, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-379a.2
    last: 010-384a.3
    opening: 十有五年
    kind: annals
  - first: 010-386a.2
    last: 010-387a.1
    opening: 十五年春
  - first: 010-387a.2
    last: 010-388a.1
    opening: 楚費無極
  - first: 010-388a.2
    last: 010-390a.1
    opening: 六月乙丑
  - first: 010-390a.2
    last: 010-390a.28
    opening: 晉荀吳帥
  - first: 010-390a.29
    last: 010-391a.1
    opening: 使鼓人殺
  - first: 010-391a.2
    last: 010-392a.1
    opening: 冬公如晉
  - first: 010-392a.2
    last: 010-392a.26
    opening: 十二月晉
  - first: 010-392a.27
    last: 010-392a.63
    opening: 王曰叔氏
  - first: 010-392a.64
    last: 010-394a.1
    opening: 籍談不能
