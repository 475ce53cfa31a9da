section: zuo-huan
title:
  zh: 宋以諸侯伐鄭
subtitle:
  zh: 桓公十四年
  en: Duke Huan, year 14 (698 BCE)
paragraphs:
  - first: 002-202a.2
    last: 002-208a.5
    opening: 十有四年
    kind: annals
  - first: 002-210a.2
    last: 002-214a.1
    opening: 十四年春
