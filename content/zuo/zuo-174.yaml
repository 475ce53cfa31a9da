section: zuo-cheng
title:
  zh: 晉厲公殺三郤
subtitle:
  zh: 成公十七年
  en: Duke Cheng, year 17 (574 BCE)
paragraphs:
  - first: 008-406a.2
    last: 008-406a.29
    opening: 晉厲公侈
  - first: 008-406a.30
    last: 008-408a.10
    opening: 公告欒書
  - first: 008-408a.11
    last: 008-408a.40
    opening: 公曰然郤
  - first: 008-408a.41
    last: 008-409a.6
    opening: 壬午胥童
  - first: 008-409a.7
    last: 008-409a.35
    opening: 公曰一朝
  - first: 008-410a.1
    last: 008-411a.1
    opening: 公使胥童
  - first: 008-411a.2
    last: 008-413a.1
    opening: 舒庸人以
