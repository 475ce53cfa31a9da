section: zuo-xuan
title:
  zh: 鄭伯肉袒牽羊
subtitle:
  zh: 宣公十二年
  en: Duke Xuan, year 12 (597 BCE)
paragraphs:
  - first: 007-221a.2
    last: 007-227a.3
    opening: 十有二年
    kind: annals
  - first: 007-229a.2
    last: 007-229a.42
    opening: 十二年春
  - first: 007-229a.43
    last: 007-230a.1
    opening: 左右曰不
