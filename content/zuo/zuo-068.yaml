section: zuo-xi
title:
  zh: 諸侯救邢
subtitle:
  zh: 僖公元年
  en: Duke Xi, year 1 (659 BCE)
paragraphs:
  - first: 005-2a.2
    last: 005-11a.3
    opening: 元年春王
    kind: annals
  - first: 005-13a.2
    last: 005-18a.1
    opening: 元年春不
  - first: 005-18a.2
    last: 005-20a.1
    opening: 冬莒人來
