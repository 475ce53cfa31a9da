section: zuo-xiang
title:
  zh: 齊慶封奔吳
subtitle:
  zh: 襄公二十八年
  en: Duke Xiang, year 28 (545 BCE)
corrections:
  - {segment: 009-720a.15, old: 富、, new: 富，, reason: Enumeration comma used after a topic.}
  - {segment: 009-720a.31, old: 富、, new: 富，, reason: Enumeration comma used after a topic.}
  - {segment: 009-720a.35, old: 民、, new: 民，, reason: Enumeration comma used after a topic.}
  - {segment: 009-722a.11, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-718a.26, text: 弗, reason: 弗 and 不 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-721a.7, text: 武王有亂十人, reason: 'Edition difference, not a copying error: a witness adds 臣.'}
paragraphs:
  - first: 009-714a.2
    last: 009-714a.23
    opening: 齊慶封好
  - first: 009-714a.24
    last: 009-715a.17
    opening: 癸言王何
  - first: 009-715a.18
    last: 009-716a.7
    opening: 子家曰子
  - first: 009-716a.8
    last: 009-717a.10
    opening: 子之曰克
  - first: 009-717a.11
    last: 009-717a.34
    opening: 癸曰諾十
  - first: 009-717a.35
    last: 009-718a.23
    opening: 子尾抽桷
  - first: 009-718a.24
    last: 009-719a.1
    opening: 叔孫穆子
  - first: 009-719a.2
    last: 009-720a.1
    opening: 癸巳天王
  - first: 009-720a.2
    last: 009-720a.43
    opening: 崔氏之亂
  - first: 009-720a.44
    last: 009-722a.1
    opening: 與北郭佐
  - first: 009-722a.2
    last: 009-723a.8
    opening: 為宋之盟
  - first: 009-723a.9
    last: 009-724a.1
    opening: 子服惠伯
  - first: 009-724a.2
    last: 009-726a.1
    opening: 楚屈建卒
