section: zuo-xuan
title:
  zh: 申叔時諫縣陳
subtitle:
  zh: 宣公十一年
  en: Duke Xuan, year 11 (598 BCE)
paragraphs:
  - first: 007-204a.2
    last: 007-210a.3
    opening: 十有一年
    kind: annals
  - first: 007-212a.2
    last: 007-215a.1
    opening: 十一年春
  - first: 007-215a.2
    last: 007-217a.1
    opening: 晉郤成子
  - first: 007-217a.2
    last: 007-218a.36
    opening: 冬楚子為
  - first: 007-218a.37
    last: 007-219a.1
    opening: 王曰善哉
  - first: 007-219a.2
    last: 007-220a.1
    opening: 厲之役鄭
