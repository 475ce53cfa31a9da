section: zuo-xiang
title:
  zh: 絳縣老人
subtitle:
  zh: 襄公三十年
  en: Duke Xiang, year 30 (543 BCE)
corrections:
  - {segment: 009-777a.18, old: 焉助之，, new: 焉，助之, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-779a.10, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 009-783a.7, old: 遇諸, new: 過諸, reason: 'Received reading 過, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-784a.15, old: 女、待, new: 女，待, reason: Enumeration comma used after a topic.}
  - {segment: 009-785a.1, old: 婦、義, new: 婦，義, reason: Enumeration comma used after a topic.}
  - {segment: 009-785a.7, old: 陳、, new: 陳，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-777a.7, text: 圍, reason: 'Edition difference, not a copying error: a witness lacks 圍.'}
  - {segment: 009-783a.10, text: 呼, reason: 呼 and 乎 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-783a.19, text: 為, reason: 'Edition difference, not a copying error: a witness lacks 為.'}
paragraphs:
  - first: 009-767a.2
    last: 009-775a.14
    opening: 三十年春
    kind: annals
  - first: 009-777a.2
    last: 009-778a.1
    opening: 三十年春
  - first: 009-778a.2
    last: 009-779a.1
    opening: 子產相鄭
  - first: 009-779a.2
    last: 009-779a.25
    opening: 二月癸未
  - first: 009-779a.26
    last: 009-780a.1
    opening: 史趙曰亥
  - first: 009-780a.2
    last: 009-781a.1
    opening: 於是魯使
  - first: 009-781a.2
    last: 009-783a.1
    opening: 夏四月己
  - first: 009-783a.2
    last: 009-784a.1
    opening: 初王儋季
  - first: 009-784a.2
    last: 009-785a.1
    opening: 或叫于宋
  - first: 009-785a.2
    last: 009-787a.1
    opening: 六月鄭子
