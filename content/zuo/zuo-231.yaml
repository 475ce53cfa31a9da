section: zuo-xiang
title:
  zh: 子產不毀鄉校
subtitle:
  zh: 襄公三十一年
  en: Duke Xiang, year 31 (542 BCE)
paragraphs:
  - first: 009-828a.2
    last: 009-830a.1
    opening: 鄭人游于
