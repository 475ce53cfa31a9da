section: zhouyi-xia-jing
title:
  zh: 萃
aliases:
- 萃卦
hexagram: '000110'
translationSource: corpus/yijing/yijing045.txt
corrections:
- {segment: 045-2a.2, old: 萃亨，, new: 萃：亨。, reason: Conventional punctuation.}
- {segment: 045-2a.4, old: 利見大人。, new: 利見大人，, reason: Conventional punctuation.}
- {segment: 045-2a.5, old: 亨，利貞，, new: 亨，利貞。, reason: Conventional punctuation.}
- {segment: 045-2a.6, old: 用大牲吉。, new: 用大牲吉，, reason: Conventional punctuation.}
- {segment: 045-3a.9, old: 致孝享也，, new: 致孝享也。, reason: Conventional punctuation.}
- {segment: 045-3a.11, old: 聚以正也，, new: 聚以正也。, reason: Conventional punctuation.}
- {segment: 045-3a.15, old: 所聚而天, new: 所聚，而天, reason: Conventional punctuation.}
- {segment: 045-5a.5, old: 若號一握為笑，, new: 若號，一握為笑，, reason: Conventional punctuation.}
- {segment: 045-11a.3, old: 大吉无咎。, new: 大吉，无咎。, reason: Conventional punctuation.}
- {segment: 045-13a.6, old: 元，永貞悔亡。, new: 元永貞，悔亡。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: 'The, use', new: The use, reason: Transcription error.}
paragraphs:
- first: 045-2a.2
  last: 045-2a.7
  opening: 萃亨王假有廟
  translation: '4'
- first: 045-3a.2
  last: 045-3a.15
  opening: 彖曰萃聚也順
  kind: commentary
  translation: '7'
- first: 045-4a.2
  last: 045-4a.6
  opening: 象曰澤上於地
  kind: commentary
  translation: '10'
- first: 045-5a.2
  last: 045-5a.7
  opening: 初六有孚不終
  translation: '13'
- first: 045-6a.2
  last: 045-6a.4
  opening: 象曰乃亂乃萃
  kind: commentary
  translation: '16'
- first: 045-7a.2
  last: 045-7a.5
  opening: 六二引吉无咎
  translation: '19'
- first: 045-8a.2
  last: 045-8a.4
  opening: 象曰引吉无咎
  kind: commentary
  translation: '22'
- first: 045-9a.2
  last: 045-9a.6
  opening: 六三萃如嗟如
  translation: '25'
- first: 045-10a.2
  last: 045-10a.4
  opening: 象曰往无咎上
  kind: commentary
  translation: '28'
- first: 045-11a.2
  last: 045-11a.3
  opening: 九四大吉无咎
  translation: '31'
- first: 045-12a.2
  last: 045-12a.4
  opening: 象曰大吉无咎
  kind: commentary
  translation: '34'
- first: 045-13a.2
  last: 045-13a.6
  opening: 九五萃有位无
  translation: '37'
- first: 045-14a.2
  last: 045-14a.4
  opening: 象曰萃有位志
  kind: commentary
  translation: '40'
- first: 045-15a.2
  last: 045-15a.4
  opening: 上六齎咨涕洟
  translation: '43'
- first: 045-16a.2
  last: 045-16a.4
  opening: 象曰齎咨涕洟
  kind: commentary
  translation: '46'
