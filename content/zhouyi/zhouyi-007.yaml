section: zhouyi-shang-jing
title:
  zh: 師
aliases:
- 師卦
hexagram: '010000'
translationSource: corpus/yijing/yijing007.txt
corrections:
- {segment: 007-2a.2, old: 師貞丈人吉，, new: 師：貞，丈人吉，, reason: Conventional punctuation.}
- {segment: 007-3a.4, old: 眾也，, new: 眾也。, reason: Conventional punctuation.}
- {segment: 007-3a.12, old: 吉，, new: 吉, reason: Conventional punctuation.}
- {segment: 007-8a.4, old: 承天寵也，, new: 承天寵也。, reason: Conventional punctuation.}
- {segment: 007-13a.3, old: 田有禽。, new: 田有禽，, reason: Conventional punctuation.}
- {segment: 007-14a.4, old: 以中行也，, new: 以中行也。, reason: Conventional punctuation.}
- {segment: 007-16a.4, old: 以正功也，, new: 以正功也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 46, old: The great ruler, new: '''The great ruler', reason: Transcription error.}
paragraphs:
- first: 007-2a.2
  last: 007-2a.3
  opening: 師貞丈人吉无
  translation: '4'
- first: 007-3a.2
  last: 007-3a.13
  opening: 彖曰師眾也貞
  kind: commentary
  translation: '7'
- first: 007-4a.2
  last: 007-4a.5
  opening: 象曰地中有水
  kind: commentary
  translation: '10'
- first: 007-5a.2
  last: 007-5a.4
  opening: 初六師出以律
  translation: '13'
- first: 007-6a.2
  last: 007-6a.6
  opening: 象曰師出以律
  kind: commentary
  translation: '16'
- first: 007-7a.2
  last: 007-7a.5
  opening: 九二在師中吉
  translation: '19'
- first: 007-8a.2
  last: 007-8a.6
  opening: 象曰在師中吉
  kind: commentary
  translation: '22'
- first: 007-9a.2
  last: 007-9a.4
  opening: 六三師或輿尸
  translation: '25'
- first: 007-10a.2
  last: 007-10a.4
  opening: 象曰師或輿尸
  kind: commentary
  translation: '28'
- first: 007-11a.2
  last: 007-11a.4
  opening: 六四師左次无
  translation: '31'
- first: 007-12a.2
  last: 007-12a.4
  opening: 象曰左次无咎
  kind: commentary
  translation: '34'
- first: 007-13a.2
  last: 007-13a.8
  opening: 六五田有禽利
  translation: '37'
- first: 007-14a.2
  last: 007-14a.6
  opening: 象曰長子帥師
  kind: commentary
  translation: '40'
- first: 007-15a.2
  last: 007-15a.5
  opening: 上六大君有命
  translation: '43'
- first: 007-16a.2
  last: 007-16a.6
  opening: 象曰大君有命
  kind: commentary
  translation: '46'
