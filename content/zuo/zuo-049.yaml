section: zuo-zhuang
title:
  zh: 遂人殲齊戍
subtitle:
  zh: 莊公十七年
  en: Duke Zhuang, year 17 (677 BCE)
paragraphs:
  - first: 003-186a.2
    last: 003-189a.3
    opening: 十有七年
    kind: annals
  - first: 003-191a.2
    last: 003-193a.1
    opening: 十七年春
