section: zuo-xuan
title:
  zh: 中行桓子論赤狄
subtitle:
  zh: 宣公六年
  en: Duke Xuan, year 6 (603 BCE)
paragraphs:
  - first: 007-100a.2
    last: 007-103a.2
    opening: 六年春晉
    kind: annals
  - first: 007-105a.2
    last: 007-111a.1
    opening: 六年春晉
