section: zhouyi-xia-jing
title:
  zh: 姤
aliases:
- 姤卦
hexagram: '011111'
translationSource: corpus/yijing/yijing044.txt
corrections:
- {segment: 044-2a.2, old: 姤女壯，, new: 姤：女壯，, reason: Conventional punctuation.}
- {segment: 044-5a.6, old: 見凶，, new: 見凶。, reason: Conventional punctuation.}
- {segment: 044-14a.5, old: 中正也，, new: 中正也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 40, old: 'Heaven: - ''his', new: 'Heaven:'' - his', reason: Transcription error.}
paragraphs:
- first: 044-2a.2
  last: 044-2a.3
  opening: 姤女壯勿用取
  translation: '4'
- first: 044-3a.2
  last: 044-3a.12
  opening: 彖曰姤遇也柔
  kind: commentary
  translation: '7'
- first: 044-4a.2
  last: 044-4a.5
  opening: 象曰天下有風
  kind: commentary
  translation: '10'
- first: 044-5a.2
  last: 044-5a.7
  opening: 初六繫于金柅
  translation: '13'
- first: 044-6a.2
  last: 044-6a.4
  opening: 象曰繫于金柅
  kind: commentary
  translation: '16'
- first: 044-7a.2
  last: 044-7a.5
  opening: 九二包有魚无
  translation: '19'
- first: 044-8a.2
  last: 044-8a.6
  opening: 象曰包有魚義
  kind: commentary
  translation: '22'
- first: 044-9a.2
  last: 044-9a.5
  opening: 九三臀无膚其
  translation: '25'
- first: 044-10a.2
  last: 044-10a.4
  opening: 象曰其行次且
  kind: commentary
  translation: '28'
- first: 044-11a.2
  last: 044-11a.4
  opening: 九四包无魚起
  translation: '31'
- first: 044-12a.2
  last: 044-12a.6
  opening: 象曰无魚之凶
  kind: commentary
  translation: '34'
- first: 044-13a.2
  last: 044-13a.5
  opening: 九五以杞包瓜
  translation: '37'
- first: 044-14a.2
  last: 044-14a.7
  opening: 象曰九五含章
  kind: commentary
  translation: '40'
- first: 044-15a.2
  last: 044-15a.4
  opening: 上九姤其角吝
  translation: '43'
- first: 044-16a.2
  last: 044-16a.6
  opening: 象曰姤其角上
  kind: commentary
  translation: '46'
