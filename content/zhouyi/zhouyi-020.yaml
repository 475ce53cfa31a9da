section: zhouyi-shang-jing
title:
  zh: 觀
aliases:
- 觀卦
hexagram: '000011'
translationSource: corpus/yijing/yijing020.txt
corrections:
- {segment: 020-2a.2, old: 觀盥而不薦。, new: 觀：盥而不薦，, reason: Conventional punctuation.}
- {segment: 020-3a.5, old: 中正以觀天下，, new: 中正以觀天下。, reason: Conventional punctuation.}
- {segment: 020-3a.6, old: 觀。, new: 觀，, reason: Conventional punctuation.}
- {segment: 020-3a.9, old: 下觀而化也，, new: 下觀而化也。, reason: Conventional punctuation.}
- {segment: 020-9a.3, old: 觀我生進退。, new: 觀我生，進退。, reason: Conventional punctuation.}
translationCorrections:
- {line: 16, old: (divided); ind, new: '(divided),'' ind', reason: Transcription error.}
- {line: 16, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
- {line: 28, old: course of his, new: course of) his, reason: Transcription error.}
- {line: 34, old: 'kingdom:''(', new: 'kingdom:'' - (', reason: Missing dash.}
paragraphs:
- first: 020-2a.2
  last: 020-2a.3
  opening: 觀盥而不薦有
  translation: '4'
- first: 020-3a.2
  last: 020-3a.11
  opening: 彖曰大觀在上
  kind: commentary
  translation: '7'
- first: 020-4a.2
  last: 020-4a.5
  opening: 象曰風行地上
  kind: commentary
  translation: '10'
- first: 020-5a.2
  last: 020-5a.5
  opening: 初六童觀小人
  translation: '13'
- first: 020-6a.2
  last: 020-6a.5
  opening: 象曰初六童觀
  kind: commentary
  translation: '16'
- first: 020-7a.2
  last: 020-7a.4
  opening: 六二闚觀利女
  translation: '19'
- first: 020-8a.2
  last: 020-8a.4
  opening: 象曰闚觀女貞
  kind: commentary
  translation: '22'
- first: 020-9a.2
  last: 020-9a.3
  opening: 六三觀我生進
  translation: '25'
- first: 020-10a.2
  last: 020-10a.4
  opening: 象曰觀我生進
  kind: commentary
  translation: '28'
- first: 020-11a.2
  last: 020-11a.4
  opening: 六四觀國之光
  translation: '31'
- first: 020-12a.2
  last: 020-12a.6
  opening: 象曰觀國之光
  kind: commentary
  translation: '34'
- first: 020-13a.2
  last: 020-13a.4
  opening: 九五觀我生君
  translation: '37'
- first: 020-14a.2
  last: 020-14a.4
  opening: 象曰觀我生觀
  kind: commentary
  translation: '40'
- first: 020-15a.2
  last: 020-15a.4
  opening: 上九觀其生君
  translation: '43'
- first: 020-16a.2
  last: 020-16a.4
  opening: 象曰觀其生志
  kind: commentary
  translation: '46'
