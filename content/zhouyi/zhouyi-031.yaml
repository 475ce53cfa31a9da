section: zhouyi-xia-jing
title:
  zh: 咸
aliases:
- 咸卦
hexagram: '001110'
translationSource: corpus/yijing/yijing031.txt
corrections:
- {segment: 031-2a.2, old: 咸亨。, new: 咸：亨，, reason: Conventional punctuation.}
- {segment: 031-2a.3, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
- {segment: 031-3a.14, old: 所感而天, new: 所感，而天, reason: Conventional punctuation.}
- {segment: 031-8a.4, old: 凶。居吉。, new: 凶，居吉。, reason: Conventional punctuation.}
- {segment: 031-11a.4, old: 亦不處也，, new: 亦不處也。, reason: Conventional punctuation.}
- {segment: 031-12a.3, old: 貞吉。, new: 貞吉，, reason: Conventional punctuation.}
- {segment: 031-13a.4, old: 未感害也，, new: 未感害也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: of Kan, new: of Gan, reason: Pinyin of 感.}
- {line: 13, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
- {line: 31, old: whi.ch, new: which, reason: Transcription error.}
- {line: 34, old: 'movements:''(', new: 'movements:'' - (', reason: Missing dash.}
- {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 031-2a.2
  last: 031-2a.4
  opening: 咸亨利貞取女
  translation: '4'
- first: 031-3a.2
  last: 031-3a.14
  opening: 彖曰咸感也柔
  kind: commentary
  translation: '7'
- first: 031-4a.2
  last: 031-5a.2
  opening: 象曰山上有澤
  kind: commentary
  translation: '10'
- first: 031-6a.2
  last: 031-6a.3
  opening: 初六咸其拇
  translation: '13'
- first: 031-7a.2
  last: 031-7a.4
  opening: 象曰咸其拇志
  kind: commentary
  translation: '16'
- first: 031-8a.2
  last: 031-8a.4
  opening: 六二咸其腓凶
  translation: '19'
- first: 031-9a.2
  last: 031-9a.5
  opening: 象曰雖凶居吉
  kind: commentary
  translation: '22'
- first: 031-10a.2
  last: 031-10a.5
  opening: 九三咸其股執
  translation: '25'
- first: 031-11a.2
  last: 031-11a.9
  opening: 象曰咸其股亦
  kind: commentary
  translation: '28'
- first: 031-12a.2
  last: 031-12a.6
  opening: 九四貞吉悔亡
  translation: '31'
- first: 031-13a.2
  last: 031-13a.6
  opening: 象曰貞吉悔亡
  kind: commentary
  translation: '34'
- first: 031-14a.2
  last: 031-14a.4
  opening: 九五咸其脢无
  translation: '37'
- first: 031-15a.2
  last: 031-15a.4
  opening: 象曰咸其脢志
  kind: commentary
  translation: '40'
- first: 031-16a.2
  last: 031-16a.3
  opening: 上六咸其輔頰
  translation: '43'
- first: 031-17a.2
  last: 031-17a.4
  opening: 象曰咸其輔頰
  kind: commentary
  translation: '46'
