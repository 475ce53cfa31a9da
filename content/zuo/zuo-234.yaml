section: zuo-zhao
title:
  zh: 子產卻楚逆女以兵
subtitle:
  zh: 昭公元年
  en: Duke Zhao, year 1 (541 BCE)
retained:
  - {segment: 010-12a.2, text: 楚, reason: sbck-zuo also has 楚 in this entry.}
paragraphs:
  - first: 010-2a.2
    last: 010-12a.2
    opening: 元年春王
    kind: annals
  - first: 010-14a.2
    last: 010-14a.31
    opening: 元年春楚
  - first: 010-14a.32
    last: 010-15a.1
    opening: 子羽曰小
  - first: 010-15a.2
    last: 010-15a.37
    opening: 正月乙未
  - first: 010-15a.38
    last: 010-16a.1
    opening: 文子曰武
  - first: 010-16a.2
    last: 010-16a.35
    opening: 三月甲辰
  - first: 010-16a.36
    last: 010-18a.1
    opening: 晉樂王鮒
