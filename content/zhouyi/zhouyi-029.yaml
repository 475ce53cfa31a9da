section: zhouyi-shang-jing
title:
  zh: 坎
aliases:
- 坎卦
- 習坎
hexagram: '010010'
translationSource: corpus/yijing/yijing029.txt
corrections:
- {segment: 029-2a.2, old: 習坎有孚，, new: 習坎：有孚，, reason: Conventional punctuation.}
- {segment: 029-2a.3, old: 維心，, new: 維心, reason: Conventional punctuation.}
- {segment: 029-2a.4, old: 亨。行有尚。, new: 亨，行有尚。, reason: Conventional punctuation.}
- {segment: 029-3a.5, old: 水流而不盈。, new: 水流而不盈，, reason: Conventional punctuation.}
- {segment: 029-3a.8, old: 乃以剛中也，, new: 乃以剛中也。, reason: Conventional punctuation.}
- {segment: 029-3a.10, old: 往有功也，, new: 往有功也。, reason: Conventional punctuation.}
- {segment: 029-3a.12, old: 不可升也，, new: 不可升也；, reason: Conventional punctuation.}
- {segment: 029-13a.4, old: 衹既平，, new: 祗既平，, reason: Wrong radical; the received text has 祗.}
retained:
- {segment: 029-2a.2, text: 習坎, reason: The received judgment opens with 習坎; the lead is the hexagram heading.}
translationCorrections:
- {line: 4, old: is. pen, new: is pen, reason: Transcription error.}
- {line: 25, old: ( =descends, new: (= descends, reason: Transcription error.}
paragraphs:
- first: 029-2a.2
  last: 029-2a.4
  opening: 習坎有孚維心
  translation: '4'
- first: 029-3a.2
  last: 029-3a.16
  opening: 彖曰習坎重險
  kind: commentary
  translation: '7'
- first: 029-4a.2
  last: 029-4a.6
  opening: 象曰水洊至習
  kind: commentary
  translation: '10'
- first: 029-5a.2
  last: 029-5a.5
  opening: 初六習坎入于
  translation: '13'
- first: 029-6a.2
  last: 029-6a.6
  opening: 象曰習坎入坎
  kind: commentary
  translation: '16'
- first: 029-7a.2
  last: 029-7a.4
  opening: 九二坎有險求
  translation: '19'
- first: 029-8a.2
  last: 029-8a.4
  opening: 象曰求小得未
  kind: commentary
  translation: '22'
- first: 029-9a.2
  last: 029-9a.6
  opening: 六三來之坎坎
  translation: '25'
- first: 029-10a.2
  last: 029-10a.4
  opening: 象曰來之坎坎
  kind: commentary
  translation: '28'
- first: 029-11a.2
  last: 029-11a.7
  opening: 六四樽酒簋貳
  translation: '31'
- first: 029-12a.2
  last: 029-12a.4
  opening: 象曰樽酒簋貳
  kind: commentary
  translation: '34'
- first: 029-13a.2
  last: 029-13a.5
  opening: 九五坎不盈祗
  translation: '37'
- first: 029-14a.2
  last: 029-14a.4
  opening: 象曰坎不盈中
  kind: commentary
  translation: '40'
- first: 029-15a.2
  last: 029-15a.6
  opening: 上六係用徽纆
  translation: '43'
- first: 029-16a.2
  last: 029-16a.7
  opening: 象曰上六失道
  kind: commentary
  translation: '46'
