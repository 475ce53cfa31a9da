section: zuo-ding
title:
  zh: 宋公子辰入蕭以叛
subtitle:
  zh: 定公十一年
  en: Duke Ding, year 11 (499 BCE)
paragraphs:
  - first: 011-200a.2
    last: 011-203a.4
    opening: 十有一年
    kind: annals
  - first: 011-205a.2
    last: 011-207a.1
    opening: 十一年春
