section: zuo-ding
title:
  zh: 吳人誘楚師于豫章
subtitle:
  zh: 定公二年
  en: Duke Ding, year 2 (508 BCE)
paragraphs:
  - first: 011-20a.2
    last: 011-23a.3
    opening: 二年春王
    kind: annals
  - first: 011-25a.2
    last: 011-28a.1
    opening: 二年夏四
  - first: 011-28a.2
    last: 011-29a.1
    opening: 邾莊公與
