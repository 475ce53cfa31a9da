section: zhouyi-xia-jing
title:
  zh: 遯
aliases:
- 遯卦
hexagram: '001111'
translationSource: corpus/yijing/yijing033.txt
corrections:
- {segment: 033-2a.2, old: 遯亨。, new: 遯：亨，, reason: Conventional punctuation.}
- {segment: 033-7a.4, old: 莫之勝，, new: 莫之勝, reason: Conventional punctuation.}
- {segment: 033-10a.6, old: 有疾憊也，, new: 有疾憊也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 10, old: own. dig, new: own dig, reason: Transcription error.}
- {line: 22, old: as; by, new: as by, reason: Transcription error.}
paragraphs:
- first: 033-2a.2
  last: 033-2a.3
  opening: 遯亨小利貞
  translation: '4'
- first: 033-3a.2
  last: 033-3a.10
  opening: 彖曰遯亨遯而
  kind: commentary
  translation: '7'
- first: 033-4a.2
  last: 033-4a.6
  opening: 象曰天下有山
  kind: commentary
  translation: '10'
- first: 033-5a.2
  last: 033-5a.4
  opening: 初六遯尾厲勿
  translation: '13'
- first: 033-6a.2
  last: 033-6a.6
  opening: 象曰遯尾之厲
  kind: commentary
  translation: '16'
- first: 033-7a.2
  last: 033-7a.5
  opening: 六二執之用黃
  translation: '19'
- first: 033-8a.2
  last: 033-8a.4
  opening: 象曰執用黃牛
  kind: commentary
  translation: '22'
- first: 033-9a.2
  last: 033-9a.5
  opening: 九三係遯有疾
  translation: '25'
- first: 033-10a.2
  last: 033-10a.8
  opening: 象曰係遯之厲
  kind: commentary
  translation: '28'
- first: 033-11a.2
  last: 033-11a.5
  opening: 九四好遯君子
  translation: '31'
- first: 033-12a.2
  last: 033-12a.5
  opening: 象曰君子好遯
  kind: commentary
  translation: '34'
- first: 033-13a.2
  last: 033-13a.4
  opening: 九五嘉遯貞吉
  translation: '37'
- first: 033-14a.2
  last: 033-14a.4
  opening: 象曰嘉遯貞吉
  kind: commentary
  translation: '40'
- first: 033-15a.2
  last: 033-15a.4
  opening: 上九肥遯无不
  translation: '43'
- first: 033-16a.2
  last: 033-16a.4
  opening: 象曰肥遯无不
  kind: commentary
  translation: '46'
