section: zuo-ai
title:
  zh: 西狩獲麟
subtitle:
  zh: 哀公十四年
  en: Duke Ai, year 14 (481 BCE)
paragraphs:
  - first: 012-237a.2
    last: 012-244a.2
    opening: 十有四年
    kind: annals
  - first: 012-245a.2
    last: 012-253a.2
    opening: 六月宋向
    kind: annals
  - first: 012-255a.2
    last: 012-256a.1
    opening: 十四年春
  - first: 012-256a.2
    last: 012-257a.1
    opening: 小邾射以
