section: zuo-zhao
title:
  zh: 醫和論晉侯之疾
subtitle:
  zh: 昭公元年
  en: Duke Zhao, year 1 (541 BCE)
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
