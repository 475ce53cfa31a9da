section: zuo-xi
title:
  zh: 荀息假道於虞
subtitle:
  zh: 僖公二年
  en: Duke Xi, year 2 (658 BCE)
paragraphs:
  - first: 005-21a.2
    last: 005-26a.2
    opening: 二年春王
    kind: annals
  - first: 005-28a.2
    last: 005-29a.1
    opening: 二年春諸
  - first: 005-29a.2
    last: 005-30a.1
    opening: 晉荀息請
  - first: 005-30a.2
    last: 005-34a.1
    opening: 秋盟于貫
