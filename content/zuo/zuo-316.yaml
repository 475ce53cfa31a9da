section: zuo-ai
title:
  zh: 伍子胥諫伐齊
subtitle:
  zh: 哀公十一年
  en: Duke Ai, year 11 (484 BCE)
paragraphs:
  - first: 012-192a.2
    last: 012-194a.1
    opening: 吳將伐齊
  - first: 012-194a.2
    last: 012-195a.1
    opening: 秋季孫命
  - first: 012-195a.2
    last: 012-196a.1
    opening: 冬衛大叔
  - first: 012-196a.2
    last: 012-198a.1
    opening: 初晉悼公
  - first: 012-198a.2
    last: 012-199a.1
    opening: 季孫欲以
