section: zhouyi-xia-jing
title:
  zh: 艮
aliases:
- 艮卦
hexagram: '001001'
translationSource: corpus/yijing/yijing052.txt
corrections:
- {segment: 052-3a.14, old: 行其庭不見其人，, new: 行其庭，不見其人，, reason: Conventional punctuation.}
- {segment: 052-5a.4, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
retained:
- {segment: 052-2a.2, text: 艮其背, reason: The hexagram name is the first word of the judgment; the lead is the heading.}
translationCorrections:
- {line: 22, old: 'follows:''(', new: 'follows:'' - (', reason: Missing dash.}
- {line: 28, old: 'glowing, heat', new: glowing heat, reason: Transcription error.}
- {line: 37, old: S. The, new: The, reason: Transcription error.}
paragraphs:
- first: 052-2a.2
  last: 052-2a.6
  opening: 艮其背不獲其
  translation: '4'
- first: 052-3a.2
  last: 052-3a.15
  opening: 彖曰艮止也時
  kind: commentary
  translation: '7'
- first: 052-4a.2
  last: 052-4a.5
  opening: 象曰兼山艮君
  kind: commentary
  translation: '10'
- first: 052-5a.2
  last: 052-5a.5
  opening: 初六艮其趾无
  translation: '13'
- first: 052-6a.2
  last: 052-6a.4
  opening: 象曰艮其趾未
  kind: commentary
  translation: '16'
- first: 052-7a.2
  last: 052-7a.5
  opening: 六二艮其腓不
  translation: '19'
- first: 052-8a.2
  last: 052-8a.4
  opening: 象曰不拯其隨
  kind: commentary
  translation: '22'
- first: 052-9a.2
  last: 052-9a.5
  opening: 九三艮其限列
  translation: '25'
- first: 052-10a.2
  last: 052-10a.6
  opening: 象曰艮其限危
  kind: commentary
  translation: '28'
- first: 052-11a.2
  last: 052-11a.4
  opening: 六四艮其身无
  translation: '31'
- first: 052-12a.2
  last: 052-12a.4
  opening: 象曰艮其身止
  kind: commentary
  translation: '34'
- first: 052-13a.2
  last: 052-13a.5
  opening: 六五艮其輔言
  translation: '37'
- first: 052-14a.2
  last: 052-14a.4
  opening: 象曰艮其輔以
  kind: commentary
  translation: '40'
- first: 052-15a.2
  last: 052-15a.4
  opening: 上九敦艮吉
  translation: '43'
- first: 052-16a.2
  last: 052-16a.6
  opening: 象曰敦艮之吉
  kind: commentary
  translation: '46'
