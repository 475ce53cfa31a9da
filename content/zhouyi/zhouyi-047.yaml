section: zhouyi-xia-jing
title:
  zh: 困
aliases:
- 困卦
hexagram: '010110'
translationSource: corpus/yijing/yijing047.txt
corrections:
- {segment: 047-2a.2, old: 困亨。, new: 困：亨，, reason: Conventional punctuation.}
- {segment: 047-2a.3, old: 貞大人吉，, new: 貞，大人吉，, reason: Conventional punctuation.}
- {segment: 047-3a.6, old: 困而不失其所，, new: 困而不失其所, reason: Conventional punctuation.}
- {segment: 047-3a.8, old: 其唯君子乎。, new: 其唯君子乎！, reason: Conventional punctuation.}
- {segment: 047-3a.10, old: 以剛中也，, new: 以剛中也。, reason: Conventional punctuation.}
- {segment: 047-6a.4, old: 幽，不明也。, new: 幽不明也。, reason: Conventional punctuation.}
- {segment: 047-7a.4, old: 朱紱方來。, new: 朱紱方來，, reason: Conventional punctuation.}
- {segment: 047-7a.6, old: 征凶无咎。, new: 征凶，无咎。, reason: Conventional punctuation.}
- {segment: 047-10a.4, old: 乘剛也，, new: 乘剛也。, reason: Conventional punctuation.}
- {segment: 047-10a.5, old: 入于其宮不見其妻，, new: 入于其宮，不見其妻，, reason: Conventional punctuation.}
- {segment: 047-14a.4, old: 志未得也，, new: 志未得也。, reason: Conventional punctuation.}
- {segment: 047-14a.6, old: 以中直也，, new: 以中直也。, reason: Conventional punctuation.}
- {segment: 047-16a.4, old: 未當也，, new: 未當也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 43, old: or n a, new: or in a, reason: Transcription error.}
- {line: 46, old: 'creepers: (his', new: 'creepers:'' - (his', reason: Transcription error.}
paragraphs:
- first: 047-2a.2
  last: 047-2a.5
  opening: 困亨貞大人吉
  translation: '4'
- first: 047-3a.2
  last: 047-3a.12
  opening: 彖曰困剛揜也
  kind: commentary
  translation: '7'
- first: 047-4a.2
  last: 047-4a.4
  opening: 象曰澤无水困
  kind: commentary
  translation: '10'
- first: 047-5a.2
  last: 047-5a.5
  opening: 初六臀困于株
  translation: '13'
- first: 047-6a.2
  last: 047-6a.4
  opening: 象曰入于幽谷
  kind: commentary
  translation: '16'
- first: 047-7a.2
  last: 047-7a.6
  opening: 九二困于酒食
  translation: '19'
- first: 047-8a.2
  last: 047-8a.4
  opening: 象曰困于酒食
  kind: commentary
  translation: '22'
- first: 047-9a.2
  last: 047-9a.7
  opening: 六三困于石據
  translation: '25'
- first: 047-10a.2
  last: 047-10a.6
  opening: 象曰據于蒺藜
  kind: commentary
  translation: '28'
- first: 047-11a.2
  last: 047-11a.5
  opening: 九四來徐徐困
  translation: '31'
- first: 047-12a.2
  last: 047-12a.6
  opening: 象曰來徐徐志
  kind: commentary
  translation: '34'
- first: 047-13a.2
  last: 047-13a.6
  opening: 九五劓刖困于
  translation: '37'
- first: 047-14a.2
  last: 047-14a.8
  opening: 象曰劓刖志未
  kind: commentary
  translation: '40'
- first: 047-15a.2
  last: 047-15a.6
  opening: 上六困于葛藟
  translation: '43'
- first: 047-16a.2
  last: 047-16a.7
  opening: 象曰困于葛藟
  kind: commentary
  translation: '46'
