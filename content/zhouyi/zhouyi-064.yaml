section: zhouyi-xia-jing
title:
  zh: 未濟
aliases:
- 未濟卦
hexagram: '010101'
translationSource: corpus/yijing/yijing064.txt
corrections:
- {segment: 064-2a.2, old: 未濟亨。, new: 未濟：亨。, reason: Conventional punctuation.}
- {segment: 064-8a.5, old: 中以行直也。, new: 中以行正也。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 064-9a.4, old: 征凶。, new: 征凶，, reason: Conventional punctuation.}
- {segment: 064-11a.6, old: 三年，, new: 三年, reason: Conventional punctuation.}
- {segment: 064-13a.4, old: 无悔。, new: 无悔，, reason: Conventional punctuation.}
translationCorrections:
- {line: 34, old: (By firm, new: '''By firm', reason: Transcription error.}
- {line: 40, old: 'man: - ''the', new: 'man:'' - the', reason: Transcription error.}
paragraphs:
- first: 064-2a.2
  last: 064-2a.5
  opening: 未濟亨小狐汔
  translation: '4'
- first: 064-3a.2
  last: 064-3a.12
  opening: 彖曰未濟亨柔
  kind: commentary
  translation: '7'
- first: 064-4a.2
  last: 064-4a.5
  opening: 象曰火在水上
  kind: commentary
  translation: '10'
- first: 064-5a.2
  last: 064-5a.4
  opening: 初六濡其尾吝
  translation: '13'
- first: 064-6a.2
  last: 064-6a.4
  opening: 象曰濡其尾亦
  kind: commentary
  translation: '16'
- first: 064-7a.2
  last: 064-7a.4
  opening: 九二曳其輪貞
  translation: '19'
- first: 064-8a.2
  last: 064-8a.5
  opening: 象曰九二貞吉
  kind: commentary
  translation: '22'
- first: 064-9a.2
  last: 064-9a.5
  opening: 六三未濟征凶
  translation: '25'
- first: 064-10a.2
  last: 064-10a.4
  opening: 象曰未濟征凶
  kind: commentary
  translation: '28'
- first: 064-11a.2
  last: 064-11a.7
  opening: 九四貞吉悔亡
  translation: '31'
- first: 064-12a.2
  last: 064-12a.4
  opening: 象曰貞吉悔亡
  kind: commentary
  translation: '34'
- first: 064-13a.2
  last: 064-13a.7
  opening: 六五貞吉无悔
  translation: '37'
- first: 064-14a.2
  last: 064-14a.6
  opening: 象曰君子之光
  kind: commentary
  translation: '40'
- first: 064-15a.2
  last: 064-15a.6
  opening: 上九有孚于飲
  translation: '43'
- first: 064-16a.2
  last: 064-16a.4
  opening: 象曰飲酒濡首
  kind: commentary
  translation: '46'
