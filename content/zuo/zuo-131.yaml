section: zuo-xuan
title:
  zh: 王孫滿對楚子
subtitle:
  zh: 宣公三年
  en: Duke Xuan, year 3 (606 BCE)
corrections:
  - {segment: 007-60a.28, old: 小、, new: 小，, reason: Enumeration comma used after a topic.}
  - {segment: 007-60a.31, old: 大、, new: 大，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 007-49a.2
    last: 007-56a.2
    opening: 三年春王
    kind: annals
  - first: 007-58a.2
    last: 007-60a.1
    opening: 三年春不
  - first: 007-60a.2
    last: 007-61a.1
    opening: 楚子伐陸
  - first: 007-61a.2
    last: 007-63a.1
    opening: 夏楚人侵
