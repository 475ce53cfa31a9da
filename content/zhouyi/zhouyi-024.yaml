section: zhouyi-shang-jing
title:
  zh: 復
aliases:
- 復卦
hexagram: '100000'
translationSource: corpus/yijing/yijing024.txt
corrections:
- {segment: 024-2a.2, old: 復亨。, new: 復：亨。, reason: Conventional punctuation.}
- {segment: 024-2a.3, old: 出入无疾。, new: 出入无疾，, reason: Conventional punctuation.}
- {segment: 024-3a.4, old: 亨。, new: 亨，, reason: Conventional punctuation.}
- {segment: 024-3a.5, old: 剛反動而以順行。, new: 剛反。動而以順行，, reason: Conventional punctuation.}
- {segment: 024-3a.15, old: 其見天地之心乎。, new: 其見天地之心乎！, reason: Conventional punctuation.}
translationCorrections:
- {line: 4, old: committed ., new: committed., reason: Transcription error.}
- {line: 7, old: 'is made: -', new: 'is made:'' -', reason: Transcription error.}
- {line: 10, old: day. of, new: day of, reason: Transcription error.}
paragraphs:
- first: 024-2a.2
  last: 024-2a.7
  opening: 復亨出入无疾
  translation: '4'
- first: 024-3a.2
  last: 024-3a.15
  opening: 彖曰復亨剛反
  kind: commentary
  translation: '7'
- first: 024-4a.2
  last: 024-4a.7
  opening: 象曰雷在地中
  kind: commentary
  translation: '10'
- first: 024-5a.2
  last: 024-5a.5
  opening: 初九不遠復无
  translation: '13'
- first: 024-6a.2
  last: 024-6a.6
  opening: 象曰不遠之復
  kind: commentary
  translation: '16'
- first: 024-7a.2
  last: 024-7a.4
  opening: 六二休復吉
  translation: '19'
- first: 024-8a.2
  last: 024-8a.6
  opening: 象曰休復之吉
  kind: commentary
  translation: '22'
- first: 024-9a.2
  last: 024-9a.4
  opening: 六三頻復厲无
  translation: '25'
- first: 024-10a.2
  last: 024-10a.8
  opening: 象曰頻復之厲
  kind: commentary
  translation: '28'
- first: 024-11a.2
  last: 024-11a.3
  opening: 六四中行獨復
  translation: '31'
- first: 024-12a.2
  last: 024-12a.4
  opening: 象曰中行獨復
  kind: commentary
  translation: '34'
- first: 024-13a.2
  last: 024-13a.4
  opening: 六五敦復无悔
  translation: '37'
- first: 024-14a.2
  last: 024-14a.4
  opening: 象曰敦復无悔
  kind: commentary
  translation: '40'
- first: 024-15a.2
  last: 024-15a.8
  opening: 上六迷復凶有
  translation: '43'
- first: 024-16a.2
  last: 024-16a.6
  opening: 象曰迷復之凶
  kind: commentary
  translation: '46'
