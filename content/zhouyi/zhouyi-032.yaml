section: zhouyi-xia-jing
title:
  zh: 恆
aliases:
- 恆卦
hexagram: '011100'
translationSource: corpus/yijing/yijing032.txt
corrections:
- {segment: 032-2a.2, old: 恆亨。, new: 恆：亨，, reason: Conventional punctuation.}
- {segment: 032-2a.3, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
- {segment: 032-2a.4, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
- {segment: 032-3a.5, old: 剛上而柔下。, new: 剛上而柔下，, reason: Conventional punctuation.}
- {segment: 032-3a.6, old: 雷風相與。, new: 雷風相與，, reason: Conventional punctuation.}
- {segment: 032-3a.10, old: 恆亨无咎利貞，, new: 恆亨无咎，利貞，, reason: Conventional punctuation.}
- {segment: 032-3a.18, old: 所恆而天, new: 所恆，而天, reason: Conventional punctuation.}
- {segment: 032-4a.3, old: 雷風恆。, new: 雷風，恆。, reason: Conventional punctuation.}
- {segment: 032-12a.6, old: 也。, new: 也？, reason: Conventional punctuation.}
translationCorrections:
- {line: 22, old: '(undivided,),', new: '(undivided),', reason: Transcription error.}
paragraphs:
- first: 032-2a.2
  last: 032-2a.5
  opening: 恆亨无咎利貞
  translation: '4'
- first: 032-3a.2
  last: 032-3a.18
  opening: 彖曰恆久也剛
  kind: commentary
  translation: '7'
- first: 032-4a.2
  last: 032-4a.4
  opening: 象曰雷風恆君
  kind: commentary
  translation: '10'
- first: 032-5a.2
  last: 032-5a.5
  opening: 初六浚恆貞凶
  translation: '13'
- first: 032-6a.2
  last: 032-6a.6
  opening: 象曰浚恆之凶
  kind: commentary
  translation: '16'
- first: 032-7a.2
  last: 032-7a.3
  opening: 九二悔亡
  translation: '19'
- first: 032-8a.2
  last: 032-8a.4
  opening: 象曰九二悔亡
  kind: commentary
  translation: '22'
- first: 032-9a.2
  last: 032-9a.5
  opening: 九三不恆其德
  translation: '25'
- first: 032-10a.2
  last: 032-10a.4
  opening: 象曰不恆其德
  kind: commentary
  translation: '28'
- first: 032-11a.2
  last: 032-11a.3
  opening: 九四田无禽
  translation: '31'
- first: 032-12a.2
  last: 032-12a.6
  opening: 象曰久非其位
  kind: commentary
  translation: '34'
- first: 032-13a.2
  last: 032-13a.5
  opening: 六五恆其德貞
  translation: '37'
- first: 032-14a.2
  last: 032-14a.9
  opening: 象曰婦人貞吉
  kind: commentary
  translation: '40'
- first: 032-15a.2
  last: 032-15a.4
  opening: 上六振恆凶
  translation: '43'
- first: 032-16a.2
  last: 032-16a.5
  opening: 象曰振恆在上
  kind: commentary
  translation: '46'
