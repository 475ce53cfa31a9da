section: zuo-wen
title:
  zh: 季文子逐莒僕
subtitle:
  zh: 文公十八年
  en: Duke Wen, year 18 (609 BCE)
paragraphs:
  - first: 006-384a.2
    last: 006-384a.14
    opening: 莒紀公生
  - first: 006-384a.15
    last: 006-384a.52
    opening: 公問其故
  - first: 006-384a.53
    last: 006-385a.26
    opening: 其人則盜
  - first: 006-385a.27
    last: 006-386a.30
    opening: 舉八元使
  - first: 006-386a.31
    last: 006-388a.1
    opening: 縉雲氏有
  - first: 006-388a.2
    last: 006-388a.11
    opening: 宋武氏之
