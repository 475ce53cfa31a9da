section: zuo-xuan
title:
  zh: 王孫滿對楚子
subtitle:
  zh: 宣公三年
  en: Duke Xuan, year 3 (606 BCE)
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
