section: zuo-xi
title:
  zh: 冀缺相敬如賓
subtitle:
  zh: 僖公三十三年
  en: Duke Xi, year 33 (627 BCE)
paragraphs:
  - first: 005-584a.2
    last: 005-586a.19
    opening: 狄伐晉及
  - first: 005-586a.20
    last: 005-587a.1
    opening: 公曰其父
  - first: 005-587a.2
    last: 005-590a.1
    opening: 冬公如齊
  - first: 005-590a.2
    last: 005-592a.1
    opening: 晉陽處父
  - first: 005-592a.2
    last: 005-592a.10
    opening: 葬僖公緩
