section: zuo-cheng
title:
  zh: 仲尼論器與名
subtitle:
  zh: 成公二年
  en: Duke Cheng, year 2 (589 BCE)
paragraphs:
  - first: 008-16a.2
    last: 008-18a.9
    opening: 二年春齊
    kind: annals
  - first: 008-19a.2
    last: 008-25a.13
    opening: 秋七月齊
    kind: annals
  - first: 008-27a.2
    last: 008-28a.1
    opening: 二年春齊
  - first: 008-28a.2
    last: 008-30a.17
    opening: 衛侯使孫
  - first: 008-30a.18
    last: 008-33a.1
    opening: 齊師乃止
