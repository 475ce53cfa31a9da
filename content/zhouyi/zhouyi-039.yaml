section: zhouyi-xia-jing
title:
  zh: 蹇
aliases:
- 蹇卦
hexagram: '001010'
translationSource: corpus/yijing/yijing039.txt
corrections:
- {segment: 039-2a.2, old: 蹇利西南，, new: 蹇：利西南，, reason: Conventional punctuation.}
- {segment: 039-2a.4, old: 利見大人。, new: 利見大人，, reason: Conventional punctuation.}
- {segment: 039-3a.10, old: 往得中也，, new: 往得中也。, reason: Conventional punctuation.}
- {segment: 039-3a.12, old: 其道窮也，, new: 其道窮也。, reason: Conventional punctuation.}
- {segment: 039-3a.14, old: 往有功也，, new: 往有功也。, reason: Conventional punctuation.}
- {segment: 039-15a.3, old: 往蹇，, new: 往蹇, reason: Conventional punctuation.}
- {segment: 039-16a.4, old: 志在內也，, new: 志在內也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: tri. gram, new: trigram, reason: Transcription error.}
paragraphs:
- first: 039-2a.2
  last: 039-2a.5
  opening: 蹇利西南不利
  translation: '4'
- first: 039-3a.2
  last: 039-3a.18
  opening: 彖曰蹇難也險
  kind: commentary
  translation: '7'
- first: 039-4a.2
  last: 039-4a.5
  opening: 象曰山上有水
  kind: commentary
  translation: '10'
- first: 039-5a.2
  last: 039-5a.3
  opening: 初六往蹇來譽
  translation: '13'
- first: 039-6a.2
  last: 039-6a.4
  opening: 象曰往蹇來譽
  kind: commentary
  translation: '16'
- first: 039-7a.2
  last: 039-7a.4
  opening: 六二王臣蹇蹇
  translation: '19'
- first: 039-8a.2
  last: 039-8a.4
  opening: 象曰王臣蹇蹇
  kind: commentary
  translation: '22'
- first: 039-9a.2
  last: 039-9a.3
  opening: 九三往蹇來反
  translation: '25'
- first: 039-10a.2
  last: 039-10a.4
  opening: 象曰往蹇來反
  kind: commentary
  translation: '28'
- first: 039-11a.2
  last: 039-11a.3
  opening: 六四往蹇來連
  translation: '31'
- first: 039-12a.2
  last: 039-12a.4
  opening: 象曰往蹇來連
  kind: commentary
  translation: '34'
- first: 039-13a.2
  last: 039-13a.4
  opening: 九五大蹇朋來
  translation: '37'
- first: 039-14a.2
  last: 039-14a.4
  opening: 象曰大蹇朋來
  kind: commentary
  translation: '40'
- first: 039-15a.2
  last: 039-15a.5
  opening: 上六往蹇來碩
  translation: '43'
- first: 039-16a.2
  last: 039-16a.6
  opening: 象曰往蹇來碩
  kind: commentary
  translation: '46'
