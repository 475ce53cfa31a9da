section: zuo-wen
title:
  zh: 魯敗長狄于鹹
subtitle:
  zh: 文公十一年
  en: Duke Wen, year 11 (616 BCE)
paragraphs:
  - first: 006-209a.2
    last: 006-214a.3
    opening: 十有一年
    kind: annals
  - first: 006-216a.2
    last: 006-220a.1
    opening: 十一年春
  - first: 006-220a.2
    last: 006-223a.1
    opening: 鄋瞞侵齊
  - first: 006-223a.2
    last: 006-224a.1
    opening: 郕大子朱
