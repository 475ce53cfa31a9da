section: zhouyi-xia-jing
title:
  zh: 震
aliases:
- 震卦
hexagram: '100100'
translationSource: corpus/yijing/yijing051.txt
corrections:
- {segment: 051-2a.2, old: 震亨。, new: 震：亨。, reason: Conventional punctuation.}
- {segment: 051-3a.3, old: 震, new: 震，, reason: Conventional punctuation.}
- {segment: 051-3a.6, old: 恐致福也，, new: 恐致福也。, reason: Conventional punctuation.}
- {segment: 051-3a.8, old: 後有則也，, new: 後有則也。, reason: Conventional punctuation.}
- {segment: 051-6a.4, old: 恐致福也，, new: 恐致福也。, reason: Conventional punctuation.}
- {segment: 051-13a.4, old: 意无喪有事。, new: 億无喪，有事。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 051-14a.4, old: 危行也，, new: 危行也。, reason: Conventional punctuation.}
- {segment: 051-16a.4, old: 中未得也，, new: 中未得也。, reason: Conventional punctuation.}
retained:
- {segment: 051-3a.11, text: 不喪匕鬯, reason: 'Absent from the Tuan in sbck-zhouyi; the note in siku-zhouyi implies it, and Legge translates it.'}
translationCorrections:
- {line: 4, old: hundred Li, new: hundred li, reason: Transcription error.}
- {line: 7, old: hundred Lu, new: hundred li, reason: Transcription error.}
- {line: 25, old: third six, new: third SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 051-2a.2
  last: 051-2a.6
  opening: 震亨震來虩虩
  translation: '4'
- first: 051-3a.2
  last: 051-3a.13
  opening: 彖曰震亨震來
  kind: commentary
  translation: '7'
- first: 051-4a.2
  last: 051-4a.5
  opening: 象曰洊雷震君
  kind: commentary
  translation: '10'
- first: 051-5a.2
  last: 051-5a.6
  opening: 初九震來虩虩
  translation: '13'
- first: 051-6a.2
  last: 051-6a.7
  opening: 象曰震來虩虩
  kind: commentary
  translation: '16'
- first: 051-7a.2
  last: 051-7a.7
  opening: 六二震來厲億
  translation: '19'
- first: 051-8a.2
  last: 051-8a.4
  opening: 象曰震來厲乘
  kind: commentary
  translation: '22'
- first: 051-9a.2
  last: 051-9a.4
  opening: 六三震蘇蘇震
  translation: '25'
- first: 051-10a.2
  last: 051-10a.4
  opening: 象曰震蘇蘇位
  kind: commentary
  translation: '28'
- first: 051-11a.2
  last: 051-11a.3
  opening: 九四震遂泥
  translation: '31'
- first: 051-12a.2
  last: 051-12a.4
  opening: 象曰震遂泥未
  kind: commentary
  translation: '34'
- first: 051-13a.2
  last: 051-13a.4
  opening: 六五震往來厲
  translation: '37'
- first: 051-14a.2
  last: 051-14a.8
  opening: 象曰震往來厲
  kind: commentary
  translation: '40'
- first: 051-15a.2
  last: 051-15a.9
  opening: 上六震索索視
  translation: '43'
- first: 051-16a.2
  last: 051-16a.8
  opening: 象曰震索索中
  kind: commentary
  translation: '46'
