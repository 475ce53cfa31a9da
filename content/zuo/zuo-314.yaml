section: zuo-ai
title:
  zh: 冉有敗齊師于郊
subtitle:
  zh: 哀公十一年
  en: Duke Ai, year 11 (484 BCE)
paragraphs:
  - first: 012-175a.2
    last: 012-180a.2
    opening: 十有一年
    kind: annals
  - first: 012-182a.2
    last: 012-182a.32
    opening: 十一年春
  - first: 012-182a.33
    last: 012-182a.55
    opening: 季孫使從
  - first: 012-182a.56
    last: 012-184a.1
    opening: 季氏之甲
  - first: 012-184a.2
    last: 012-187a.1
    opening: 右師奔齊
  - first: 012-187a.2
    last: 012-188a.1
    opening: 夏陳轅頗
