section: zuo-ai
title:
  zh: 延州來季子救陳
subtitle:
  zh: 哀公十年
  en: Duke Ai, year 10 (485 BCE)
paragraphs:
  - first: 012-155a.2
    last: 012-166a.2
    opening: 十年春王
    kind: annals
  - first: 012-168a.2
    last: 012-173a.1
    opening: 十年春邾
  - first: 012-173a.2
    last: 012-174a.1
    opening: 冬楚子期
