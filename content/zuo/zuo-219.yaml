section: zuo-xiang
title:
  zh: 向戌弭兵
subtitle:
  zh: 襄公二十七年
  en: Duke Xiang, year 27 (546 BCE)
corrections:
  - {segment: 009-675a.9, old: 兵、, new: 兵，, reason: Enumeration comma used after a topic.}
  - {segment: 009-677a.13, old: 州犂曰, new: 州犁曰, reason: Rare graphic form of 犁.}
  - {segment: 009-678a.8, old: 滕、, new: 滕，, reason: Enumeration comma used after a topic.}
  - {segment: 009-678a.10, old: 我、, new: 我，, reason: Enumeration comma used after a topic.}
  - {segment: 009-678a.13, old: 衛、, new: 衛，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-675a.2
    last: 009-676a.1
    opening: 宋向戌善
  - first: 009-676a.2
    last: 009-676a.21
    opening: 五月甲辰
  - first: 009-676a.22
    last: 009-676a.37
    opening: 丁卯宋向
  - first: 009-676a.38
    last: 009-677a.9
    opening: 壬申左師
  - first: 009-677a.10
    last: 009-677a.38
    opening: 辛巳將盟
  - first: 009-677a.39
    last: 009-678a.1
    opening: 趙孟患楚
  - first: 009-678a.2
    last: 009-679a.11
    opening: 季武子使
  - first: 009-679a.12
    last: 009-681a.1
    opening: 叔向謂趙
  - first: 009-681a.2
    last: 009-683a.1
    opening: 乙酉宋公
