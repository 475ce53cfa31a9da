section: zuo-xiang
title:
  zh: 子產對晉徵朝
subtitle:
  zh: 襄公二十二年
  en: Duke Xiang, year 22 (551 BCE)
paragraphs:
  - first: 009-500a.2
    last: 009-505a.2
    opening: 二十有二
    kind: annals
  - first: 009-507a.2
    last: 009-508a.1
    opening: 二十二年
  - first: 009-508a.2
    last: 009-508a.31
    opening: 夏晉人徵
  - first: 009-508a.32
    last: 009-510a.1
    opening: 楚亦不競
  - first: 009-510a.2
    last: 009-511a.1
    opening: 秋欒盈自
  - first: 009-511a.2
    last: 009-512a.1
    opening: 九月鄭公
  - first: 009-512a.2
    last: 009-514a.1
    opening: 冬會于沙
