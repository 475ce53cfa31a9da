section: zuo-yin
title:
  zh: 鄭伯克段于鄢
subtitle:
  zh: 隱公元年
  en: Duke Yin, year 1 (722 BCE)
corrections:
  - {segment: 001-5a.2, old: A1.1.1, new: '', reason: Item label transcribed as text.}
paragraphs:
  - first: 001-2a.2
    last: 001-4a.1
    opening: 惠公元妃
  - first: 001-5a.2
    last: 001-11a.2
    opening: 元年春王
    kind: annals
  - first: 001-13a.2
    last: 001-16a.1
    opening: 元年春王
  - first: 001-16a.2
    last: 001-16a.23
    opening: 初鄭武公
  - first: 001-16a.24
    last: 001-17a.1
    opening: 祭仲曰都
  - first: 001-17a.2
    last: 001-18a.13
    opening: 既而大叔
  - first: 001-18a.14
    last: 001-21a.15
    opening: 五月辛丑
  - first: 001-21a.16
    last: 001-22a.1
    opening: 潁考叔曰
  - first: 001-22a.2
    last: 001-27a.1
    opening: 秋七月天
  - first: 001-27a.2
    last: 001-30a.1
    opening: 冬十月庚
  - first: 001-30a.2
    last: 001-34a.1
    opening: 鄭共叔之
