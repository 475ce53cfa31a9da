section: zuo-huan
title:
  zh: 齊侯送姜氏于讙
subtitle:
  zh: 桓公三年
  en: Duke Huan, year 3 (709 BCE)
paragraphs:
  - first: 002-43a.2
    last: 002-52a.2
    opening: 三年春正
    kind: annals
  - first: 002-54a.2
    last: 002-59a.1
    opening: 三年春曲
  - first: 002-59a.2
    last: 002-62a.1
    opening: 齊侯送姜
