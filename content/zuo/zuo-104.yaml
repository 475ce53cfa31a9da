section: zuo-xi
title:
  zh: 燭之武退秦師
subtitle:
  zh: 僖公三十年
  en: Duke Xi, year 30 (630 BCE)
paragraphs:
  - first: 005-527a.2
    last: 005-528a.19
    opening: 九月甲午
  - first: 005-528a.20
    last: 005-528a.46
    opening: 見秦伯曰
  - first: 005-528a.47
    last: 005-531a.1
    opening: 秦伯說與
  - first: 005-531a.2
    last: 005-533a.1
    opening: 冬王使周
