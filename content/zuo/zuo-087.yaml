section: zuo-xi
title:
  zh: 齊桓公卒諸子爭立
subtitle:
  zh: 僖公十七年
  en: Duke Xi, year 17 (643 BCE)
paragraphs:
  - first: 005-265a.2
    last: 005-269a.3
    opening: 十有七年
    kind: annals
  - first: 005-271a.2
    last: 005-274a.1
    opening: 十七年春
  - first: 005-274a.2
    last: 005-276a.1
    opening: 師滅項淮
  - first: 005-276a.2
    last: 005-277a.1
    opening: 齊侯之夫
