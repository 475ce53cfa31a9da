section: zuo-xuan
title:
  zh: 洩冶諫陳靈公
subtitle:
  zh: 宣公九年
  en: Duke Xuan, year 9 (600 BCE)
paragraphs:
  - first: 007-143a.2
    last: 007-156a.2
    opening: 九年春王
    kind: annals
  - first: 007-158a.2
    last: 007-163a.1
    opening: 九年春王
  - first: 007-163a.2
    last: 007-167a.1
    opening: 陳靈公與
