section: zhouyi-xia-jing
title:
  zh: 旅
aliases:
- 旅卦
hexagram: '001101'
translationSource: corpus/yijing/yijing056.txt
corrections:
- {segment: 056-2a.2, old: 旅小亨。, new: 旅：小亨，, reason: Conventional punctuation.}
- {segment: 056-3a.8, old: 小亨旅貞吉, new: 小亨，旅貞吉, reason: Conventional punctuation.}
- {segment: 056-5a.3, old: 旅瑣瑣斯，, new: 旅瑣瑣，斯, reason: Conventional punctuation.}
- {segment: 056-9a.4, old: 喪其童僕貞，, new: 喪其童僕，貞, reason: Conventional punctuation.}
- {segment: 056-13a.3, old: 射雉一矢亡，, new: 射雉，一矢亡，, reason: Conventional punctuation.}
- {segment: 056-16a.9, old: 也，, new: 也。, reason: Conventional punctuation.}
paragraphs:
- first: 056-2a.2
  last: 056-2a.3
  opening: 旅小亨旅貞吉
  translation: '4'
- first: 056-3a.2
  last: 056-3a.9
  opening: 彖曰旅小亨柔
  kind: commentary
  translation: '7'
- first: 056-4a.2
  last: 056-4a.5
  opening: 象曰山上有火
  kind: commentary
  translation: '10'
- first: 056-5a.2
  last: 056-5a.4
  opening: 初六旅瑣瑣斯
  translation: '13'
- first: 056-6a.2
  last: 056-6a.6
  opening: 象曰旅瑣瑣志
  kind: commentary
  translation: '16'
- first: 056-7a.2
  last: 056-7a.5
  opening: 六二旅即次懷
  translation: '19'
- first: 056-8a.2
  last: 056-8a.4
  opening: 象曰得童僕貞
  kind: commentary
  translation: '22'
- first: 056-9a.2
  last: 056-9a.5
  opening: 九三旅焚其次
  translation: '25'
- first: 056-10a.2
  last: 056-10a.8
  opening: 象曰旅焚其次
  kind: commentary
  translation: '28'
- first: 056-11a.2
  last: 056-11a.5
  opening: 九四旅于處得
  translation: '31'
- first: 056-12a.2
  last: 056-12a.9
  opening: 象曰旅于處未
  kind: commentary
  translation: '34'
- first: 056-13a.2
  last: 056-13a.4
  opening: 六五射雉一矢
  translation: '37'
- first: 056-14a.2
  last: 056-14a.4
  opening: 象曰終以譽命
  kind: commentary
  translation: '40'
- first: 056-15a.2
  last: 056-15a.6
  opening: 上九鳥焚其巢
  translation: '43'
- first: 056-16a.2
  last: 056-16a.11
  opening: 象曰以旅在上
  kind: commentary
  translation: '46'
