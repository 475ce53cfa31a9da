section: zhouyi-xia-jing
title:
  zh: 井
aliases:
- 井卦
hexagram: '011010'
translationSource: corpus/yijing/yijing048.txt
corrections:
- {segment: 048-2a.2, old: 井改邑不改井，, new: 井：改邑不改井，, reason: Conventional punctuation.}
- {segment: 048-2a.3, old: 无喪无得。, new: 无喪无得，, reason: Conventional punctuation.}
- {segment: 048-3a.8, old: 往來井，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 048-3a.9, old: 井汔至，, new: 汔至，, reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 048-3a.11, old: 未有功也，, new: 未有功也。, reason: Conventional punctuation.}
- {segment: 048-5a.3, old: 井泥不食。, new: 井泥不食，, reason: Conventional punctuation.}
- {segment: 048-6a.4, old: 下也，, new: 下也。, reason: Conventional punctuation.}
- {segment: 048-10a.6, old: 也，求, new: 也。求, reason: Conventional punctuation.}
- {segment: 048-13a.3, old: 井洌寒泉，, new: 井洌，寒泉, reason: Conventional punctuation.}
translationCorrections:
- {line: 10, old: and. stim, new: and stim, reason: Transcription error.}
paragraphs:
- first: 048-2a.2
  last: 048-2a.8
  opening: 井改邑不改井
  translation: '4'
- first: 048-3a.2
  last: 048-3a.13
  opening: 彖曰巽乎水而
  kind: commentary
  translation: '7'
- first: 048-4a.2
  last: 048-4a.5
  opening: 象曰木上有水
  kind: commentary
  translation: '10'
- first: 048-5a.2
  last: 048-5a.4
  opening: 初六井泥不食
  translation: '13'
- first: 048-6a.2
  last: 048-6a.6
  opening: 象曰井泥不食
  kind: commentary
  translation: '16'
- first: 048-7a.2
  last: 048-7a.4
  opening: 九二井谷射鮒
  translation: '19'
- first: 048-8a.2
  last: 048-8a.4
  opening: 象曰井谷射鮒
  kind: commentary
  translation: '22'
- first: 048-9a.2
  last: 048-9a.7
  opening: 九三井渫不食
  translation: '25'
- first: 048-10a.2
  last: 048-10a.9
  opening: 象曰井渫不食
  kind: commentary
  translation: '28'
- first: 048-11a.2
  last: 048-11a.4
  opening: 六四井甃无咎
  translation: '31'
- first: 048-12a.2
  last: 048-12a.4
  opening: 象曰井甃无咎
  kind: commentary
  translation: '34'
- first: 048-13a.2
  last: 048-13a.4
  opening: 九五井洌寒泉
  translation: '37'
- first: 048-14a.2
  last: 048-14a.6
  opening: 象曰寒泉之食
  kind: commentary
  translation: '40'
- first: 048-15a.2
  last: 048-15a.4
  opening: 上六井收勿幕
  translation: '43'
- first: 048-16a.2
  last: 048-16a.6
  opening: 象曰元吉在上
  kind: commentary
  translation: '46'
