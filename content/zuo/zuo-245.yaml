section: zuo-zhao
title:
  zh: 薳啟彊諫辱晉
subtitle:
  zh: 昭公五年
  en: Duke Zhao, year 5 (537 BCE)
corrections:
  - {segment: 010-145a.43, old: 當, new: 常, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-146a.5, old: 繁陽, new: 繁揚, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-137a.2
    last: 010-138a.15
    opening: 晉韓宣子
  - first: 010-138a.16
    last: 010-138a.55
    opening: 大夫莫對
  - first: 010-138a.56
    last: 010-138a.80
    opening: 若有其人
  - first: 010-138a.81
    last: 010-140a.1
    opening: 韓賦七邑
  - first: 010-140a.2
    last: 010-141a.1
    opening: 鄭罕虎如
  - first: 010-141a.2
    last: 010-144a.1
    opening: 夏莒牟夷
  - first: 010-144a.2
    last: 010-145a.4
    opening: 冬十月楚
  - first: 010-145a.5
    last: 010-146a.1
    opening: 王使問焉
  - first: 010-146a.2
    last: 010-148a.1
    opening: 楚師濟於
  - first: 010-148a.2
    last: 010-148a.3
    opening: 秦后子復
