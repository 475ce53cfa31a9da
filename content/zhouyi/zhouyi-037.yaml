section: zhouyi-xia-jing
title:
  zh: 家人
aliases:
- 家人卦
hexagram: '101011'
translationSource: corpus/yijing/yijing037.txt
corrections:
- {segment: 037-2a.2, old: 家人利女貞。, new: 家人：利女貞。, reason: Conventional punctuation.}
- {segment: 037-3a.15, old: 婦婦而家道正，, new: 婦婦，而家道正，, reason: Conventional punctuation.}
- {segment: 037-10a.4, old: 未失也，, new: 未失也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 13, old: household Occ, new: household. Occ, reason: Transcription error.}
- {line: 16, old: 'household: -', new: 'household:'' -', reason: Transcription error.}
- {line: 22, old: second six, new: second SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 037-2a.2
  last: 037-2a.2
  opening: 家人利女貞
  translation: '4'
- first: 037-3a.2
  last: 037-3a.16
  opening: 彖曰家人女正
  kind: commentary
  translation: '7'
- first: 037-4a.2
  last: 037-4a.5
  opening: 象曰風自火出
  kind: commentary
  translation: '10'
- first: 037-5a.2
  last: 037-5a.4
  opening: 初九閑有家悔
  translation: '13'
- first: 037-6a.2
  last: 037-6a.4
  opening: 象曰閑有家志
  kind: commentary
  translation: '16'
- first: 037-7a.2
  last: 037-7a.5
  opening: 六二无攸遂在
  translation: '19'
- first: 037-8a.2
  last: 037-8a.6
  opening: 象曰六二之吉
  kind: commentary
  translation: '22'
- first: 037-9a.2
  last: 037-9a.6
  opening: 九三家人嗃嗃
  translation: '25'
- first: 037-10a.2
  last: 037-10a.6
  opening: 象曰家人嗃嗃
  kind: commentary
  translation: '28'
- first: 037-11a.2
  last: 037-11a.4
  opening: 六四富家大吉
  translation: '31'
- first: 037-12a.2
  last: 037-12a.4
  opening: 象曰富家大吉
  kind: commentary
  translation: '34'
- first: 037-13a.2
  last: 037-13a.5
  opening: 九五王假有家
  translation: '37'
- first: 037-14a.2
  last: 037-14a.4
  opening: 象曰王假有家
  kind: commentary
  translation: '40'
- first: 037-15a.2
  last: 037-15a.4
  opening: 上九有孚威如
  translation: '43'
- first: 037-16a.2
  last: 037-16a.6
  opening: 象曰威如之吉
  kind: commentary
  translation: '46'
