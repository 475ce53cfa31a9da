section: zuo-wen
title:
  zh: 甯嬴論陽處父
subtitle:
  zh: 文公五年
  en: Duke Wen, year 5 (622 BCE)
retained:
  - {segment: 006-97a.3, text: 公, reason: 'Edition difference, not a copying error: a witness lacks 公.'}
paragraphs:
  - first: 006-86a.2
    last: 006-92a.3
    opening: 五年春王
    kind: annals
  - first: 006-94a.2
    last: 006-98a.1
    opening: 五年春王
  - first: 006-98a.2
    last: 006-100a.1
    opening: 晉陽處父
