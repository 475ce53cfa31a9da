section: zuo-xi
title:
  zh: 管仲辭上卿之禮
subtitle:
  zh: 僖公十二年
  en: Duke Xi, year 12 (648 BCE)
paragraphs:
  - first: 005-184a.2
    last: 005-187a.3
    opening: 十有二年
    kind: annals
  - first: 005-189a.2
    last: 005-192a.1
    opening: 十二年春
  - first: 005-192a.2
    last: 005-195a.1
    opening: 冬齊侯使
