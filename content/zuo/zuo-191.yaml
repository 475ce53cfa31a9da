section: zuo-xiang
title:
  zh: 季武子作三軍
subtitle:
  zh: 襄公十一年
  en: Duke Xiang, year 11 (562 BCE)
retained:
  - {segment: 009-255a.2, text: 人, reason: 'Edition difference, not a copying error: a witness lacks 人.'}
paragraphs:
  - first: 009-246a.2
    last: 009-250a.3
    opening: 十有一年
    kind: annals
  - first: 009-251a.2
    last: 009-256a.3
    opening: 公至自伐
    kind: annals
  - first: 009-258a.2
    last: 009-260a.1
    opening: 十一年春
  - first: 009-260a.2
    last: 009-261a.1
    opening: 鄭人患晉
  - first: 009-261a.2
    last: 009-263a.1
    opening: 四月諸侯
  - first: 009-263a.2
    last: 009-264a.1
    opening: 楚子囊乞
