section: zuo-ai
title:
  zh: 司鐸火災
subtitle:
  zh: 哀公三年
  en: Duke Ai, year 3 (492 BCE)
paragraphs:
  - first: 012-34a.2
    last: 012-42a.3
    opening: 三年春齊
    kind: annals
  - first: 012-44a.2
    last: 012-45a.1
    opening: 三年春齊
  - first: 012-45a.2
    last: 012-47a.1
    opening: 夏五月辛
  - first: 012-47a.2
    last: 012-48a.1
    opening: 劉氏范氏
  - first: 012-48a.2
    last: 012-49a.1
    opening: 秋季孫有
  - first: 012-49a.2
    last: 012-51a.1
    opening: 冬十月晉
