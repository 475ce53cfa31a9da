section: liji-scholar
title: {zh: 投壺}
translationSource: corpus/liji/liji040.txt
corrections:
- {segment: 041-2a.7, old: 盤, new: 般, reason: 'Received reading, as in siku-liji.'}
- {segment: 041-13a.2, old: 〓#, new: '', reason: Editorial mark removed.}
- {segment: 041-13a.14, old: 半, new: 半。, reason: Punctuation.}
retained:
- {segment: 041-8a.13, text: 均則曰, reason: Edition difference; the sense is the same with 鈞.}
- {segment: 041-13a.3, text: 半魯鼓, reason: Labels of the drum notation; its circles and squares are not text.}
- {segment: 041-13a.4, text: 半薛鼓, reason: Labels of the drum notation; its circles and squares are not text.}
- {segment: 041-13a.13, text: 魯鼓, reason: Labels of the drum notation; its circles and squares are not text.}
paragraphs:
- first: 041-1a.3
  last: 041-3a.1
  opening: 投壺之禮
  translation: '4'
- first: 041-3a.2
  last: 041-7a.1
  opening: 已拜受矢
  translation: '7'
- first: 041-7a.2
  last: 041-9a.1
  opening: 左右告矢
  translation: '10'
- first: 041-9a.2
  last: 041-11a.1
  opening: 命酌曰請
  translation: '13'
- first: 041-11a.2
  last: 041-12a.1
  opening: 筭多少視
  translation: '16'
- first: 041-12a.2
  last: 041-13a.1
  opening: 魯令弟子
  translation: '19'
- first: 041-13a.2
  last: 041-13a.6
  opening: 鼓半魯鼓
  translation: {lines: '22', supplied: 'The first pattern is the drumming of Lu, the second that of Xue. The part from the half onwards is used for pitch-pot, and the whole for archery.'}
- first: 041-13a.7
  last: 041-13a.16
  opening: 司射庭長
  translation: {lines: '25', supplied: 'The drumming of Lu, and its half; the drumming of Xue, and its half.'}
