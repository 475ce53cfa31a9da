section: zhouyi-shang-jing
title:
  zh: 需
aliases:
- 需卦
hexagram: '111010'
translationSource: corpus/yijing/yijing005.txt
corrections:
- {segment: 005-2a.2, old: 需有孚，, new: 需：有孚，, reason: Conventional punctuation.}
- {segment: 005-2a.3, old: 光亨。, new: 光亨，, reason: Conventional punctuation.}
- {segment: 005-2a.4, old: 貞吉。, new: 貞吉，, reason: Conventional punctuation.}
- {segment: 005-3a.12, old: 位乎天位以正中也。, new: 位乎天位，以正中也。, reason: Conventional punctuation.}
- {segment: 005-8a.4, old: 行在中也。, new: 衍在中也。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 005-16a.4, old: 敬之終吉, new: 敬之終吉。, reason: Conventional punctuation.}
- {segment: 005-16a.5, old: 也，雖不當位，, new: 雖不當位，, reason: Intruded text; absent from sbck-zhouyi.}
paragraphs:
- first: 005-2a.2
  last: 005-2a.5
  opening: 需有孚光亨貞
  translation: '4'
- first: 005-3a.2
  last: 005-3a.14
  opening: 彖曰需須也險
  kind: commentary
  translation: '7'
- first: 005-4a.2
  last: 005-4a.5
  opening: 象曰雲上於天
  kind: commentary
  translation: '10'
- first: 005-5a.2
  last: 005-5a.5
  opening: 初九需于郊利
  translation: '13'
- first: 005-6a.2
  last: 005-6a.6
  opening: 象曰需于郊不
  kind: commentary
  translation: '16'
- first: 005-7a.2
  last: 005-7a.5
  opening: 九二需于沙小
  translation: '19'
- first: 005-8a.2
  last: 005-8a.10
  opening: 象曰需于沙衍
  kind: commentary
  translation: '22'
- first: 005-9a.2
  last: 005-9a.4
  opening: 九三需于泥致
  translation: '25'
- first: 005-10a.2
  last: 005-10a.7
  opening: 象曰需于泥災
  kind: commentary
  translation: '28'
- first: 005-11a.2
  last: 005-11a.4
  opening: 六四需于血出
  translation: '31'
- first: 005-12a.2
  last: 005-12a.4
  opening: 象曰需于血順
  kind: commentary
  translation: '34'
- first: 005-13a.2
  last: 005-13a.4
  opening: 九五需于酒食
  translation: '37'
- first: 005-14a.2
  last: 005-14a.4
  opening: 象曰酒食貞吉
  kind: commentary
  translation: '40'
- first: 005-15a.2
  last: 005-15a.5
  opening: 上六入于穴有
  translation: '43'
- first: 005-16a.2
  last: 005-16a.6
  opening: 象曰不速之客
  kind: commentary
  translation: '46'
