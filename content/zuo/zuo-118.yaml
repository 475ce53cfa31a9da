section: zuo-wen
title:
  zh: 楚子田于孟諸
subtitle:
  zh: 文公十年
  en: Duke Wen, year 10 (617 BCE)
paragraphs:
  - first: 006-192a.2
    last: 006-198a.3
    opening: 十年春王
    kind: annals
  - first: 006-200a.2
    last: 006-202a.1
    opening: 十年春晉
  - first: 006-202a.2
    last: 006-203a.1
    opening: 初楚范巫
  - first: 006-203a.2
    last: 006-204a.1
    opening: 秋七月及
  - first: 006-204a.2
    last: 006-207a.1
    opening: 陳侯鄭伯
  - first: 006-207a.2
    last: 006-208a.1
    opening: 厥貉之會
