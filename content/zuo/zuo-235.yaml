section: zuo-zhao
title:
  zh: 叔孫豹不賂樂王鮒
subtitle:
  zh: 昭公元年
  en: Duke Zhao, year 1 (541 BCE)
paragraphs:
  - first: 010-18a.2
    last: 010-19a.30
    opening: 季武子伐
  - first: 010-19a.31
    last: 010-19a.72
    opening: 召使者裂
  - first: 010-19a.73
    last: 010-20a.1
    opening: 疆埸之邑
  - first: 010-20a.2
    last: 010-21a.1
    opening: 令尹享趙
  - first: 010-21a.2
    last: 010-21a.25
    opening: 夏四月趙
  - first: 010-21a.26
    last: 010-22a.1
    opening: 穆叔賦鵲
  - first: 010-22a.2
    last: 010-23a.1
    opening: 天王使劉
  - first: 010-23a.2
    last: 010-24a.1
    opening: 叔孫歸曾
