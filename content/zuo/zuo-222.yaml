section: zuo-xiang
title:
  zh: 游吉如楚
subtitle:
  zh: 襄公二十八年
  en: Duke Xiang, year 28 (545 BCE)
corrections:
  - {segment: 009-703a.11, old: 龍、宋, new: 龍，宋, reason: Enumeration comma used after a topic.}
  - {segment: 009-703a.14, old: 枵、, new: 枵，, reason: Enumeration comma used after a topic.}
  - {segment: 009-703a.16, old: 枵、秏名, new: 枵，耗名, reason: Rare graphic form of 耗. Enumeration comma used after a topic.}
  - {segment: 009-703a.17, old: 民秏，, new: 民耗，, reason: Rare graphic form of 耗.}
  - {segment: 009-712a.12, old: 》䷗之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-712a.13, old: ䷚，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-712a.14, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-693a.2
    last: 009-701a.3
    opening: 二十有八
    kind: annals
  - first: 009-703a.2
    last: 009-703a.18
    opening: 二十八年
  - first: 009-704a.2
    last: 009-706a.1
    opening: 夏齊侯陳
  - first: 009-706a.2
    last: 009-709a.1
    opening: 衛人討甯
  - first: 009-709a.2
    last: 009-710a.1
    opening: 蔡侯歸自
  - first: 009-710a.2
    last: 009-711a.1
    opening: 孟孝伯如
  - first: 009-711a.2
    last: 009-712a.3
    opening: 蔡侯之如
  - first: 009-712a.4
    last: 009-713a.1
    opening: 告子展曰
  - first: 009-713a.2
    last: 009-713a.13
    opening: 九月鄭游
  - first: 009-713a.14
    last: 009-714a.1
    opening: 子產曰大
