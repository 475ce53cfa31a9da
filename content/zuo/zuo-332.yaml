section: zuo-ai
title:
  zh: 知伯伐齊不卜
subtitle:
  zh: 哀公二十三年
  en: Duke Ai, year 23 (472 BCE)
paragraphs:
  - first: 012-338a.2
    last: 012-339a.1
    opening: 二十三年
  - first: 012-339a.2
    last: 012-342a.1
    opening: 夏六月晉
  - first: 012-342a.2
    last: 012-343a.1
    opening: 秋八月叔
