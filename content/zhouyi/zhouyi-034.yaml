section: zhouyi-xia-jing
title:
  zh: 大壯
aliases:
- 大壯卦
hexagram: '111100'
translationSource: corpus/yijing/yijing034.txt
corrections:
- {segment: 034-2a.2, old: 大壯利貞。, new: 大壯：利貞。, reason: Conventional punctuation.}
- {segment: 034-3a.9, old: 大者，, new: 大者, reason: Conventional punctuation.}
- {segment: 034-5a.4, old: 征凶有孚。, new: 征凶，有孚。, reason: Conventional punctuation.}
- {segment: 034-10a.4, old: 君子用罔, new: 君子罔, reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 034-16a.5, old: 不詳也，, new: 不詳也。, reason: Conventional punctuation.}
paragraphs:
- first: 034-2a.2
  last: 034-2a.2
  opening: 大壯利貞
  translation: '4'
- first: 034-3a.2
  last: 034-3a.11
  opening: 彖曰大壯大者
  kind: commentary
  translation: '7'
- first: 034-4a.2
  last: 034-4a.5
  opening: 象曰雷在天上
  kind: commentary
  translation: '10'
- first: 034-5a.2
  last: 034-5a.4
  opening: 初九壯于趾征
  translation: '13'
- first: 034-6a.2
  last: 034-6a.6
  opening: 象曰壯于趾其
  kind: commentary
  translation: '16'
- first: 034-7a.2
  last: 034-7a.3
  opening: 九二貞吉
  translation: '19'
- first: 034-8a.2
  last: 034-8a.4
  opening: 象曰九二貞吉
  kind: commentary
  translation: '22'
- first: 034-9a.2
  last: 034-9a.7
  opening: 九三小人用壯
  translation: '25'
- first: 034-10a.2
  last: 034-10a.5
  opening: 象曰小人用壯
  kind: commentary
  translation: '28'
- first: 034-11a.2
  last: 034-11a.6
  opening: 九四貞吉悔亡
  translation: '31'
- first: 034-12a.2
  last: 034-12a.4
  opening: 象曰藩決不羸
  kind: commentary
  translation: '34'
- first: 034-13a.2
  last: 034-13a.4
  opening: 六五喪羊于易
  translation: '37'
- first: 034-14a.2
  last: 034-14a.4
  opening: 象曰喪羊于易
  kind: commentary
  translation: '40'
- first: 034-15a.2
  last: 034-15a.7
  opening: 上六羝羊觸藩
  translation: '43'
- first: 034-16a.2
  last: 034-16a.7
  opening: 象曰不能退不
  kind: commentary
  translation: '46'
