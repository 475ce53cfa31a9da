section: liji-meanings
title: {zh: 喪服四制}
translationSource: corpus/liji/liji049.txt
retained:
- {segment: 050-2a.16, text: 仁義禮智, reason: Edition difference; the sense is the same with 知.}
translationCorrections:
- {line: 16, old: 'the, affection', new: the affection, reason: Transcription error.}
paragraphs:
- first: 050-1a.3
  last: 050-2a.1
  opening: 凡禮之大
  translation: '4'
- first: 050-2a.2
  last: 050-2a.5
  opening: 夫禮吉凶
  translation: '7'
- first: 050-2a.6
  last: 050-3a.1
  opening: 喪有四制
  translation: '10'
- first: 050-3a.2
  last: 050-4a.1
  opening: 其恩厚者
  translation: '13'
- first: 050-4a.2
  last: 050-5a.1
  opening: 門內之治
  translation: '16'
- first: 050-5a.2
  last: 050-5a.13
  opening: 三日而食
  translation: '19'
- first: 050-5a.14
  last: 050-6a.1
  opening: 資於事父
  translation: '22'
- first: 050-6a.2
  last: 050-7a.1
  opening: 杖者何也
  translation: '25'
- first: 050-7a.2
  last: 050-7a.13
  opening: 始死三日
  translation: '28'
- first: 050-7a.14
  last: 050-7a.40
  opening: 書曰高宗
  translation: '31'
- first: 050-7a.41
  last: 050-8a.1
  opening: 禮斬衰之
  translation: '34'
- first: 050-8a.2
  last: 050-8a.9
  opening: 比終茲三
  translation: '37'
