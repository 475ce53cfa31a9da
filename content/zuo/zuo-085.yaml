section: zuo-xi
title:
  zh: 陰飴甥對秦伯
subtitle:
  zh: 僖公十五年
  en: Duke Xi, year 15 (645 BCE)
paragraphs:
  - first: 005-246a.2
    last: 005-247a.20
    opening: 十月晉陰
  - first: 005-247a.21
    last: 005-248a.10
    opening: 秦伯曰國
  - first: 005-248a.11
    last: 005-251a.1
    opening: 十一月晉
