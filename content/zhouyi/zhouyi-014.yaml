section: zhouyi-shang-jing
title:
  zh: 大有
aliases:
- 大有卦
hexagram: '111101'
translationSource: corpus/yijing/yijing014.txt
corrections:
- {segment: 014-2a.2, old: 大有元亨。, new: 大有：元亨。, reason: Conventional punctuation.}
- {segment: 014-3a.4, old: 尊位大中而上下應之曰大, new: 尊位，大中而上下應之，曰大, reason: Conventional punctuation.}
- {segment: 014-13a.4, old: 威如吉。, new: 威如，吉。, reason: Conventional punctuation.}
- {segment: 014-14a.4, old: 信以發志也，, new: 信以發志也。, reason: Conventional punctuation.}
paragraphs:
- first: 014-2a.2
  last: 014-2a.2
  opening: 大有元亨
  translation: '4'
- first: 014-3a.2
  last: 014-3a.8
  opening: 彖曰大有柔得
  kind: commentary
  translation: '7'
- first: 014-4a.2
  last: 014-4a.6
  opening: 象曰火在天上
  kind: commentary
  translation: '10'
- first: 014-5a.2
  last: 014-5a.5
  opening: 初九无交害匪
  translation: '13'
- first: 014-6a.2
  last: 014-6a.4
  opening: 象曰大有初九
  kind: commentary
  translation: '16'
- first: 014-7a.2
  last: 014-7a.5
  opening: 九二大車以載
  translation: '19'
- first: 014-8a.2
  last: 014-8a.4
  opening: 象曰大車以載
  kind: commentary
  translation: '22'
- first: 014-9a.2
  last: 014-9a.4
  opening: 九三公用亨于
  translation: '25'
- first: 014-10a.2
  last: 014-10a.5
  opening: 象曰公用亨于
  kind: commentary
  translation: '28'
- first: 014-11a.2
  last: 014-11a.4
  opening: 九四匪其彭无
  translation: '31'
- first: 014-12a.2
  last: 014-12a.5
  opening: 象曰匪其彭无
  kind: commentary
  translation: '34'
- first: 014-13a.2
  last: 014-13a.4
  opening: 六五厥孚交如
  translation: '37'
- first: 014-14a.2
  last: 014-14a.8
  opening: 象曰厥孚交如
  kind: commentary
  translation: '40'
- first: 014-15a.2
  last: 014-15a.4
  opening: 上九自天祐之
  translation: '43'
- first: 014-16a.2
  last: 014-16a.6
  opening: 象曰大有上吉
  kind: commentary
  translation: '46'
