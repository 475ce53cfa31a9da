section: zuo-xiang
title:
  zh: 荀偃死不瞑目
subtitle:
  zh: 襄公十九年
  en: Duke Xiang, year 19 (554 BCE)
corrections:
  - {segment: 009-437a.23, old: 也（乎）？, new: 也乎？, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 009-440a.6, old: 銘、, new: 銘，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-418a.2
    last: 009-432a.2
    opening: 十有九年
    kind: annals
  - first: 009-434a.2
    last: 009-437a.1
    opening: 十九年春
  - first: 009-437a.2
    last: 009-438a.1
    opening: 荀偃癉疽
  - first: 009-439a.1
    last: 009-440a.1
    opening: 晉欒魴帥
  - first: 009-440a.2
    last: 009-441a.1
    opening: 季武子以
  - first: 009-441a.2
    last: 009-444a.1
    opening: 齊侯娶于
  - first: 009-444a.2
    last: 009-447a.1
    opening: 晉士匄侵
  - first: 009-447a.2
    last: 009-449a.1
    opening: 鄭子孔之
  - first: 009-449a.2
    last: 009-452a.1
    opening: 齊慶封圍
  - first: 009-452a.2
    last: 009-453a.1
    opening: 衛石共子
