section: zuo-zhuang
title:
  zh: 陳公子完奔齊
subtitle:
  zh: 莊公二十二年
  en: Duke Zhuang, year 22 (672 BCE)
corrections:
  - {segment: 003-247a.10, old: 》䷓之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 003-247a.11, old: ䷋，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 003-247a.21, old: 光、, new: 光，, reason: Enumeration comma used after a topic.}
  - {segment: 003-247a.29, old: 天；於, new: 天於, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 003-247a.48, old: 姜、, new: 姜，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 003-236a.2, text: 有, reason: False lead from misalignment; the text is the received reading.}
paragraphs:
  - first: 003-236a.2
    last: 003-241a.3
    opening: 二十有二
    kind: annals
  - first: 003-243a.2
    last: 003-245a.9
    opening: 二十二年
  - first: 003-245a.10
    last: 003-247a.20
    opening: 君子曰酒
  - first: 003-247a.21
    last: 003-249a.1
    opening: 光遠而自
