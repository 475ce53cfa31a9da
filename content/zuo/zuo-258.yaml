section: zuo-zhao
title:
  zh: 叔向不隱於親
subtitle:
  zh: 昭公十四年
  en: Duke Zhao, year 14 (528 BCE)
corrections:
  - {segment: 010-377a.9, old: 由義, new: 曰義, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-363a.2
    last: 010-368a.3
    opening: 十有四年
    kind: annals
  - first: 010-370a.2
    last: 010-371a.1
    opening: 十四年春
  - first: 010-371a.2
    last: 010-372a.1
    opening: 南蒯之將
  - first: 010-372a.2
    last: 010-373a.1
    opening: 夏楚子使
  - first: 010-373a.2
    last: 010-374a.1
    opening: 秋八月莒
  - first: 010-374a.2
    last: 010-376a.1
    opening: 楚令尹子
  - first: 010-376a.2
    last: 010-377a.1
    opening: 晉邢侯與
  - first: 010-377a.2
    last: 010-378a.1
    opening: 仲尼曰叔
