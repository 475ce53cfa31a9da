section: zuo-cheng
title:
  zh: 季文子諫叛晉
subtitle:
  zh: 成公四年
  en: Duke Cheng, year 4 (587 BCE)
paragraphs:
  - first: 008-86a.2
    last: 008-94a.2
    opening: 四年春宋
    kind: annals
  - first: 008-96a.2
    last: 008-99a.1
    opening: 四年春宋
  - first: 008-99a.2
    last: 008-100a.1
    opening: 秋公至自
  - first: 008-100a.2
    last: 008-103a.1
    opening: 冬十一月
  - first: 008-103a.2
    last: 008-104a.1
    opening: 晉趙嬰通
