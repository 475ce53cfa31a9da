section: zuo-yin
title:
  zh: 石碏諫寵州吁
subtitle:
  zh: 隱公三年
  en: Duke Yin, year 3 (720 BCE)
paragraphs:
  - first: 001-69a.2
    last: 001-70a.1
    opening: 衛莊公娶
  - first: 001-70a.2
    last: 001-71a.1
    opening: 公子州吁
