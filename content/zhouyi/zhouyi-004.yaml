section: zhouyi-shang-jing
title:
  zh: 蒙
aliases:
- 蒙卦
hexagram: '010001'
translationSource: corpus/yijing/yijing004.txt
corrections:
- {segment: 004-2a.2, old: 蒙亨。, new: 蒙：亨。, reason: Conventional punctuation.}
- {segment: 004-2a.4, old: 童蒙來求我。, new: 童蒙求我。, reason: 'The received text (sbck-zhouyi, siku-zhouyi) has no 來.'}
- {segment: 004-3a.9, old: 以亨行，, new: 以亨行, reason: Conventional punctuation.}
- {segment: 004-3a.12, old: 童蒙來求我，, new: 童蒙求我，, reason: 'The received text (sbck-zhouyi, siku-zhouyi) has no 來.'}
- {segment: 004-7a.3, old: 苞蒙，, new: 包蒙，, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 004-7a.4, old: 吉。納婦吉。, new: 吉。納婦吉，, reason: Conventional punctuation.}
- {segment: 004-9a.5, old: 不有躬。, new: 不有躬，, reason: Conventional punctuation.}
translationCorrections:
- {line: 18, old: (even the, new: (even) the, reason: Transcription error.}
paragraphs:
- first: 004-2a.2
  last: 004-2a.8
  opening: 蒙亨匪我求童
  translation: '3'
- first: 004-3a.2
  last: 004-3a.20
  opening: 彖曰蒙山下有
  kind: commentary
  translation: '6'
- first: 004-4a.2
  last: 004-4a.5
  opening: 象曰山下出泉
  kind: commentary
  translation: '9'
- first: 004-5a.2
  last: 004-5a.6
  opening: 初六發蒙利用
  translation: '12'
- first: 004-6a.2
  last: 004-6a.4
  opening: 象曰利用刑人
  kind: commentary
  translation: '15'
- first: 004-7a.2
  last: 004-7a.5
  opening: 九二包蒙吉納
  translation: '18'
- first: 004-8a.2
  last: 004-8a.4
  opening: 象曰子克家剛
  kind: commentary
  translation: '21'
- first: 004-9a.2
  last: 004-9a.6
  opening: 六三勿用取女
  translation: '24'
- first: 004-10a.2
  last: 004-10a.4
  opening: 象曰勿用取女
  kind: commentary
  translation: '27'
- first: 004-11a.2
  last: 004-11a.4
  opening: 六四困蒙吝
  translation: '30'
- first: 004-12a.2
  last: 004-12a.6
  opening: 象曰困蒙之吝
  kind: commentary
  translation: '33'
- first: 004-13a.2
  last: 004-13a.4
  opening: 六五童蒙吉
  translation: '36'
- first: 004-14a.2
  last: 004-14a.5
  opening: 象曰童蒙之吉
  kind: commentary
  translation: '39'
- first: 004-15a.2
  last: 004-15a.5
  opening: 上九擊蒙不利
  translation: '42'
- first: 004-16a.2
  last: 004-16a.6
  opening: 象曰利用禦寇
  kind: commentary
  translation: '45'
