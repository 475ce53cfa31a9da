section: zhouyi-shang-jing
title:
  zh: 剝
aliases:
- 剝卦
hexagram: '000001'
translationSource: corpus/yijing/yijing023.txt
corrections:
- {segment: 023-2a.2, old: 剝不利有攸往。, new: 剝：不利有攸往。, reason: Conventional punctuation.}
- {segment: 023-3a.4, old: 剝也。, new: 剝也，, reason: Conventional punctuation.}
- {segment: 023-5a.4, old: 蔑貞凶。, new: 蔑貞，凶。, reason: Conventional punctuation.}
- {segment: 023-7a.4, old: 蔑貞凶。, new: 蔑貞，凶。, reason: Conventional punctuation.}
- {segment: 023-9a.3, old: 剝之无咎。, new: 剝之，无咎。, reason: Conventional punctuation.}
- {segment: 023-13a.3, old: 貫魚以宮人寵，, new: 貫魚，以宮人寵，, reason: Conventional punctuation.}
- {segment: 023-16a.4, old: 民所載也，, new: 民所載也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 46, old: can. never, new: can never, reason: Transcription error.}
paragraphs:
- first: 023-2a.2
  last: 023-2a.2
  opening: 剝不利有攸往
  translation: '4'
- first: 023-3a.2
  last: 023-3a.11
  opening: 彖曰剝剝也柔
  kind: commentary
  translation: '7'
- first: 023-4a.2
  last: 023-4a.5
  opening: 象曰山附於地
  kind: commentary
  translation: '10'
- first: 023-5a.2
  last: 023-5a.4
  opening: 初六剝床以足
  translation: '13'
- first: 023-6a.2
  last: 023-6a.4
  opening: 象曰剝床以足
  kind: commentary
  translation: '16'
- first: 023-7a.2
  last: 023-7a.4
  opening: 六二剝床以辨
  translation: '19'
- first: 023-8a.2
  last: 023-8a.4
  opening: 象曰剝床以辨
  kind: commentary
  translation: '22'
- first: 023-9a.2
  last: 023-9a.3
  opening: 六三剝之无咎
  translation: '25'
- first: 023-10a.2
  last: 023-10a.4
  opening: 象曰剝之无咎
  kind: commentary
  translation: '28'
- first: 023-11a.2
  last: 023-11a.4
  opening: 六四剝床以膚
  translation: '31'
- first: 023-12a.2
  last: 023-12a.4
  opening: 象曰剝床以膚
  kind: commentary
  translation: '34'
- first: 023-13a.2
  last: 023-13a.4
  opening: 六五貫魚以宮
  translation: '37'
- first: 023-14a.2
  last: 023-14a.4
  opening: 象曰以宮人寵
  kind: commentary
  translation: '40'
- first: 023-15a.2
  last: 023-15a.5
  opening: 上九碩果不食
  translation: '43'
- first: 023-16a.2
  last: 023-16a.6
  opening: 象曰君子得輿
  kind: commentary
  translation: '46'
