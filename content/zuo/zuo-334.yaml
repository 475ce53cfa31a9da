section: zuo-ai
title:
  zh: 衛出公奔宋
subtitle:
  zh: 哀公二十五年
  en: Duke Ai, year 25 (470 BCE)
corrections:
  - {segment: 012-351a.26, old: j, new: '', reason: Stray Latin letter.}
paragraphs:
  - first: 012-349a.2
    last: 012-351a.1
    opening: 二十五年
  - first: 012-351a.2
    last: 012-351a.18
    opening: 公之入也
  - first: 012-351a.19
    last: 012-351a.51
    opening: 公使三匠
  - first: 012-351a.52
    last: 012-353a.1
    opening: 將適泠彌
  - first: 012-353a.2
    last: 012-354a.1
    opening: 六月公至
