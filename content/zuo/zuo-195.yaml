section: zuo-xiang
title:
  zh: 駒支不屈于晉
subtitle:
  zh: 襄公十四年
  en: Duke Xiang, year 14 (559 BCE)
corrections:
  - {segment: 009-311a.26, old: 裔冑也, new: 裔胄也, reason: 冑 (helmet) is confused with 胄 (descendant).}
  - {segment: 009-311a.42, old: 實。, new: 實, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-311a.43, old: 然, new: 然。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-313a.13, old: 君、, new: 君，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-301a.2
    last: 009-302a.3
    opening: 十有四年
    kind: annals
  - first: 009-303a.2
    last: 009-307a.8
    opening: 夏四月叔
    kind: annals
  - first: 009-309a.2
    last: 009-311a.19
    opening: 十四年春
  - first: 009-311a.20
    last: 009-311a.48
    opening: 對曰昔秦
  - first: 009-311a.49
    last: 009-313a.1
    opening: 自是以來
  - first: 009-313a.2
    last: 009-314a.1
    opening: 吳子諸樊
