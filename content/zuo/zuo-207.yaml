section: zuo-xiang
title:
  zh: 子產對晉徵朝
subtitle:
  zh: 襄公二十二年
  en: Duke Xiang, year 22 (551 BCE)
corrections:
  - {segment: 009-507a.7, old: 酒, new: 酒，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-507a.11, old: 己，, new: 己, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-508a.49, old: 事。, new: 事, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-508a.50, old: 期不, new: 期。不, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-509a.2, old: 「大, new: 大, reason: Unbalanced or misplaced quotation mark.}
retained:
  - {segment: 009-508a.41, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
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
