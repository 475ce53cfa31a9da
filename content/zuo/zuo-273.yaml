section: zuo-zhao
title:
  zh: 子大叔論禮
subtitle:
  zh: 昭公二十五年
  en: Duke Zhao, year 25 (517 BCE)
corrections:
  - {segment: 010-600a.2, old: 「「, new: 「, reason: Unbalanced quotation mark.}
retained:
  - {segment: 010-600a.19, text: 裯, reason: 裯 is Duke Zhao's name as written in Xiang 31.}
paragraphs:
  - first: 010-585a.2
    last: 010-592a.3
    opening: 二十有五
    kind: annals
  - first: 010-594a.2
    last: 010-596a.1
    opening: 二十五年
  - first: 010-596a.2
    last: 010-597a.1
    opening: 季公若之
  - first: 010-597a.2
    last: 010-598a.32
    opening: 夏會于黃
  - first: 010-598a.33
    last: 010-598a.71
    opening: 為君臣上
  - first: 010-598a.72
    last: 010-600a.1
    opening: 簡子曰甚
  - first: 010-600a.2
    last: 010-601a.1
    opening: 有鸜鵒來
  - first: 010-601a.2
    last: 010-602a.1
    opening: 秋書再雩
