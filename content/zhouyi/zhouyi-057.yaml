section: zhouyi-xia-jing
title:
  zh: 巽
aliases:
- 巽卦
hexagram: '011011'
translationSource: corpus/yijing/yijing057.txt
corrections:
- {segment: 057-2a.2, old: 巽小亨。, new: 巽：小亨，, reason: Conventional punctuation.}
- {segment: 057-2a.3, old: 利有攸往。, new: 利有攸往，, reason: Conventional punctuation.}
- {segment: 057-5a.3, old: 進退。, new: 進退，, reason: Conventional punctuation.}
- {segment: 057-6a.4, old: 志疑也，, new: 志疑也。, reason: Conventional punctuation.}
- {segment: 057-7a.4, old: 用史巫，, new: 用史巫, reason: Conventional punctuation.}
- {segment: 057-7a.5, old: 紛若吉，, new: 紛若，吉，, reason: Conventional punctuation.}
- {segment: 057-16a.5, old: 窮也，, new: 窮也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 19, old: of Sun, new: of Xun, reason: Pinyin of 巽.}
paragraphs:
- first: 057-2a.2
  last: 057-2a.4
  opening: 巽小亨利有攸
  translation: '4'
- first: 057-3a.2
  last: 057-3a.9
  opening: 彖曰重巽以申
  kind: commentary
  translation: '7'
- first: 057-4a.2
  last: 057-4a.5
  opening: 象曰隨風巽君
  kind: commentary
  translation: '10'
- first: 057-5a.2
  last: 057-5a.4
  opening: 初六進退利武
  translation: '13'
- first: 057-6a.2
  last: 057-6a.6
  opening: 象曰進退志疑
  kind: commentary
  translation: '16'
- first: 057-7a.2
  last: 057-7a.6
  opening: 九二巽在床下
  translation: '19'
- first: 057-8a.2
  last: 057-8a.6
  opening: 象曰紛若之吉
  kind: commentary
  translation: '22'
- first: 057-9a.2
  last: 057-9a.4
  opening: 九三頻巽吝
  translation: '25'
- first: 057-10a.2
  last: 057-10a.6
  opening: 象曰頻巽之吝
  kind: commentary
  translation: '28'
- first: 057-11a.2
  last: 057-11a.4
  opening: 六四悔亡田獲
  translation: '31'
- first: 057-12a.2
  last: 057-12a.4
  opening: 象曰田獲三品
  kind: commentary
  translation: '34'
- first: 057-13a.2
  last: 057-13a.9
  opening: 九五貞吉悔亡
  translation: '37'
- first: 057-14a.2
  last: 057-14a.6
  opening: 象曰九五之吉
  kind: commentary
  translation: '40'
- first: 057-15a.2
  last: 057-15a.5
  opening: 上九巽在床下
  translation: '43'
- first: 057-16a.2
  last: 057-16a.9
  opening: 象曰巽在床下
  kind: commentary
  translation: '46'
