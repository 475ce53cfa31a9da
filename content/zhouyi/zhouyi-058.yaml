section: zhouyi-xia-jing
title:
  zh: 兌
aliases:
- 兌卦
hexagram: '110110'
translationSource: corpus/yijing/yijing058.txt
corrections:
- {segment: 058-2a.2, old: 兌亨。, new: 兌：亨，, reason: Conventional punctuation.}
- {segment: 058-16a.3, old: 上六，, new: 上六, reason: Conventional punctuation.}
translationCorrections:
- {line: 34, old: '(undivided): is', new: '(undivided),'' is', reason: Transcription error.}
paragraphs:
- first: 058-2a.2
  last: 058-2a.3
  opening: 兌亨利貞
  translation: '4'
- first: 058-3a.2
  last: 058-3a.14
  opening: 彖曰兌說也剛
  kind: commentary
  translation: '7'
- first: 058-4a.2
  last: 058-4a.5
  opening: 象曰麗澤兌君
  kind: commentary
  translation: '10'
- first: 058-5a.2
  last: 058-5a.4
  opening: 初九和兌吉
  translation: '13'
- first: 058-6a.2
  last: 058-6a.6
  opening: 象曰和兌之吉
  kind: commentary
  translation: '16'
- first: 058-7a.2
  last: 058-7a.4
  opening: 九二孚兌吉悔
  translation: '19'
- first: 058-8a.2
  last: 058-8a.6
  opening: 象曰孚兌之吉
  kind: commentary
  translation: '22'
- first: 058-9a.2
  last: 058-9a.4
  opening: 六三來兌凶
  translation: '25'
- first: 058-10a.2
  last: 058-10a.6
  opening: 象曰來兌之凶
  kind: commentary
  translation: '28'
- first: 058-11a.2
  last: 058-11a.4
  opening: 九四商兌未寧
  translation: '31'
- first: 058-12a.2
  last: 058-12a.6
  opening: 象曰九四之喜
  kind: commentary
  translation: '34'
- first: 058-13a.2
  last: 058-13a.4
  opening: 九五孚于剝有
  translation: '37'
- first: 058-14a.2
  last: 058-14a.4
  opening: 象曰孚于剝位
  kind: commentary
  translation: '40'
- first: 058-15a.2
  last: 058-15a.3
  opening: 上六引兌
  translation: '43'
- first: 058-16a.2
  last: 058-16a.5
  opening: 象曰上六引兌
  kind: commentary
  translation: '46'
