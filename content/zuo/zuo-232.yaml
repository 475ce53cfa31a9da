section: zuo-xiang
title:
  zh: 子產論尹何為邑
subtitle:
  zh: 襄公三十一年
  en: Duke Xiang, year 31 (542 BCE)
paragraphs:
  - first: 009-830a.2
    last: 009-830a.44
    opening: 子皮欲使
  - first: 009-830a.45
    last: 009-831a.1
    opening: 子皮曰善
