section: zuo-ai
title:
  zh: 陳恆執齊簡公
subtitle:
  zh: 哀公十四年
  en: Duke Ai, year 14 (481 BCE)
paragraphs:
  - first: 012-257a.2
    last: 012-259a.1
    opening: 齊簡公之
  - first: 012-259a.2
    last: 012-260a.1
    opening: 初陳豹欲
  - first: 012-260a.2
    last: 012-261a.1
    opening: 夏五月壬
  - first: 012-261a.2
    last: 012-263a.1
    opening: 子我歸屬
