section: liji-discourses
title: {zh: 孔子閒居}
translationSource: corpus/liji/liji029.txt
corrections:
- {segment: 030-2a.14, old: 」, new: 』, reason: Punctuation.}
- {segment: 030-2a.14, old: 「, new: 「『, reason: Punctuation.}
- {segment: 030-2a.16, old: 「, new: 『, reason: Punctuation.}
- {segment: 030-2a.17, old: 」, new: 』, reason: Punctuation.}
- {segment: 030-2a.19, old: 「, new: 『, reason: Punctuation.}
- {segment: 030-2a.20, old: 」, new: 』, reason: Punctuation.}
retained:
- {segment: 030-4a.23, text: 上帝是祗, reason: Edition difference; the sense is the same with 祇.}
paragraphs:
- first: 030-1a.3
  last: 030-1a.19
  opening: 孔子閒居
  translation: '4'
- first: 030-1a.20
  last: 030-2a.1
  opening: 子夏曰民
  translation: '7'
- first: 030-2a.2
  last: 030-3a.1
  opening: 子夏曰五
  translation: '10'
- first: 030-3a.2
  last: 030-4a.1
  opening: 子夏曰言
  translation: '13'
- first: 030-4a.2
  last: 030-4a.8
  opening: 子夏曰三
  translation: '16'
- first: 030-4a.9
  last: 030-5a.1
  opening: 子夏曰敢
  translation: '19'
- first: 030-5a.2
  last: 030-7a.14
  opening: 天有四時
  translation: '22'
