section: zuo-wen
title:
  zh: 鄭子家告趙宣子
subtitle:
  zh: 文公十七年
  en: Duke Wen, year 17 (610 BCE)
corrections:
  - {segment: 006-359a.43, old: 「『, new: 『, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-359a.52, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 006-359a.54, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-348a.2
    last: 006-353a.3
    opening: 十有七年
    kind: annals
  - first: 006-355a.2
    last: 006-358a.1
    opening: 十七年春
  - first: 006-358a.2
    last: 006-359a.18
    opening: 晉侯蒐于
  - first: 006-359a.19
    last: 006-359a.41
    opening: 十二年六
  - first: 006-359a.42
    last: 006-361a.1
    opening: 今大國曰
  - first: 006-361a.2
    last: 006-364a.1
    opening: 秋周甘歜
