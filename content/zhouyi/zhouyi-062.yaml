section: zhouyi-xia-jing
title:
  zh: 小過
aliases:
- 小過卦
hexagram: '001100'
translationSource: corpus/yijing/yijing062.txt
corrections:
- {segment: 062-2a.2, old: 小過亨。, new: 小過：亨，, reason: Conventional punctuation.}
- {segment: 062-3a.3, old: 小過, new: 小過，, reason: Conventional punctuation.}
- {segment: 062-3a.4, old: 亨，, new: '', reason: Intruded 亨; absent from sbck-zhouyi.}
- {segment: 062-3a.17, old: 之象焉，, new: 之象焉。, reason: Conventional punctuation.}
- {segment: 062-7a.6, old: 遇其臣。, new: 遇其臣，, reason: Conventional punctuation.}
- {segment: 062-9a.3, old: 弗過，, new: 弗過, reason: Conventional punctuation.}
- {segment: 062-11a.3, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
- {segment: 062-11a.4, old: 弗過，, new: 弗過, reason: Conventional punctuation.}
- {segment: 062-15a.3, old: 弗遇，, new: 弗遇, reason: Conventional punctuation.}
translationCorrections:
- {line: 31, old: natural. course, new: natural course, reason: Transcription error.}
- {line: 43, old: shows. its, new: shows its, reason: Transcription error.}
paragraphs:
- first: 062-2a.2
  last: 062-2a.9
  opening: 小過亨利貞可
  translation: '4'
- first: 062-3a.2
  last: 062-3a.22
  opening: 彖曰小過小者
  kind: commentary
  translation: '7'
- first: 062-4a.2
  last: 062-4a.7
  opening: 象曰山上有雷
  kind: commentary
  translation: '10'
- first: 062-5a.2
  last: 062-5a.3
  opening: 初六飛鳥以凶
  translation: '13'
- first: 062-6a.2
  last: 062-6a.4
  opening: 象曰飛鳥以凶
  kind: commentary
  translation: '16'
- first: 062-7a.2
  last: 062-7a.7
  opening: 六二過其祖遇
  translation: '19'
- first: 062-8a.2
  last: 062-8a.4
  opening: 象曰不及其君
  kind: commentary
  translation: '22'
- first: 062-9a.2
  last: 062-9a.6
  opening: 九三弗過防之
  translation: '25'
- first: 062-10a.2
  last: 062-10a.5
  opening: 象曰從或戕之
  kind: commentary
  translation: '28'
- first: 062-11a.2
  last: 062-11a.7
  opening: 九四无咎弗過
  translation: '31'
- first: 062-12a.2
  last: 062-12a.6
  opening: 象曰弗過遇之
  kind: commentary
  translation: '34'
- first: 062-13a.2
  last: 062-13a.5
  opening: 六五密雲不雨
  translation: '37'
- first: 062-14a.2
  last: 062-14a.4
  opening: 象曰密雲不雨
  kind: commentary
  translation: '40'
- first: 062-15a.2
  last: 062-15a.6
  opening: 上六弗遇過之
  translation: '43'
- first: 062-16a.2
  last: 062-16a.4
  opening: 象曰弗遇過之
  kind: commentary
  translation: '46'
