section: zuo-zhao
title:
  zh: 醫和論晉侯之疾
subtitle:
  zh: 昭公元年
  en: Duke Zhao, year 1 (541 BCE)
corrections:
  - {segment: 010-38a.6, old: 女，, new: 女室，, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-38a.7, old: 生疾, new: 疾, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-43a.11, old: 汏, new: 汰, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-39a.34, old: ䷑, new: '', reason: Hexagram symbol; the name precedes it.}
retained:
  - {segment: 010-42a.9, text: 厎, reason: Valid form of 底 in the sense "to confer".}
paragraphs:
  - first: 010-35a.2
    last: 010-35a.39
    opening: 晉侯有疾
  - first: 010-35a.40
    last: 010-35a.69
    opening: 及成王滅
  - first: 010-35a.70
    last: 010-35a.100
    opening: 僑聞之君
  - first: 010-35a.101
    last: 010-38a.11
    opening: 叔向曰善
  - first: 010-38a.12
    last: 010-39a.1
    opening: 公曰女不
  - first: 010-39a.2
    last: 010-40a.1
    opening: 出告趙孟
  - first: 010-40a.2
    last: 010-41a.17
    opening: 楚公子圍
  - first: 010-41a.18
    last: 010-43a.1
    opening: 使赴于鄭
  - first: 010-43a.2
    last: 010-44a.1
    opening: 楚靈王即
  - first: 010-44a.2
    last: 010-45a.1
    opening: 十二月晉
