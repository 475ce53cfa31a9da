section: zhouyi-shang-jing
title:
  zh: 泰
aliases:
- 泰卦
hexagram: '111000'
translationSource: corpus/yijing/yijing011.txt
corrections:
- {segment: 011-2a.2, old: 泰小往大來，, new: 泰：小往大來，, reason: Conventional punctuation.}
- {segment: 011-3a.5, old: 吉，亨。, new: 吉，亨，, reason: Conventional punctuation.}
- {segment: 011-5a.3, old: 拔茅茹以其彙。, new: 拔茅茹，以其彙，, reason: Conventional punctuation.}
- {segment: 011-7a.3, old: 苞荒，, new: 包荒，, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 011-8a.3, old: 苞荒，, new: 包荒，, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 011-9a.5, old: 艱貞，, new: 艱貞, reason: Conventional punctuation.}
- {segment: 011-12a.4, old: 皆失實也，, new: 皆失實也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: little come and the great gone, new: little gone and the great come, reason: 'The Chinese is 小往大來, as in the judgment.'}
- {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
- {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 011-2a.2
  last: 011-2a.3
  opening: 泰小往大來吉
  translation: '4'
- first: 011-3a.2
  last: 011-3a.12
  opening: 彖曰泰小往大
  kind: commentary
  translation: '7'
- first: 011-4a.2
  last: 011-4a.7
  opening: 象曰天地交泰
  kind: commentary
  translation: '10'
- first: 011-5a.2
  last: 011-5a.4
  opening: 初九拔茅茹以
  translation: '13'
- first: 011-6a.2
  last: 011-6a.4
  opening: 象曰拔茅征吉
  kind: commentary
  translation: '16'
- first: 011-7a.2
  last: 011-7a.7
  opening: 九二包荒用馮
  translation: '19'
- first: 011-8a.2
  last: 011-8a.5
  opening: 象曰包荒得尚
  kind: commentary
  translation: '22'
- first: 011-9a.2
  last: 011-9a.8
  opening: 九三无平不陂
  translation: '25'
- first: 011-10a.2
  last: 011-10a.4
  opening: 象曰无往不復
  kind: commentary
  translation: '28'
- first: 011-11a.2
  last: 011-11a.5
  opening: 六四翩翩不富
  translation: '31'
- first: 011-12a.2
  last: 011-12a.6
  opening: 象曰翩翩不富
  kind: commentary
  translation: '34'
- first: 011-13a.2
  last: 011-13a.5
  opening: 六五帝乙歸妹
  translation: '37'
- first: 011-14a.2
  last: 011-14a.4
  opening: 象曰以祉元吉
  kind: commentary
  translation: '40'
- first: 011-15a.2
  last: 011-15a.6
  opening: 上六城復于隍
  translation: '43'
- first: 011-16a.2
  last: 011-16a.4
  opening: 象曰城復于隍
  kind: commentary
  translation: '46'
