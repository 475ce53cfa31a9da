section: zuo-zhao
title:
  zh: 王子朝作亂
subtitle:
  zh: 昭公二十二年
  en: Duke Zhao, year 22 (520 BCE)
corrections:
  - {segment: 010-532a.38, old: 司馬, new: 司城, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-520a.2
    last: 010-529a.3
    opening: 二十有二
    kind: annals
  - first: 010-531a.2
    last: 010-532a.1
    opening: 二十二年
  - first: 010-532a.2
    last: 010-532a.21
    opening: 楚薳越使
  - first: 010-532a.22
    last: 010-533a.1
    opening: 楚人患之
  - first: 010-533a.2
    last: 010-534a.1
    opening: 王子朝賓
  - first: 010-534a.2
    last: 010-536a.1
    opening: 晉之取鼓
  - first: 010-536a.2
    last: 010-536a.28
    opening: 丁巳葬景
  - first: 010-536a.29
    last: 010-538a.9
    opening: 劉子如劉
  - first: 010-538a.10
    last: 010-538a.31
    opening: 辛卯鄩肸
  - first: 010-538a.32
    last: 010-539a.1
    opening: 十一月乙
