section: zhouyi-xia-jing
title:
  zh: 既濟
aliases:
- 既濟卦
hexagram: '101010'
translationSource: corpus/yijing/yijing063.txt
corrections:
- {segment: 063-2a.2, old: 既濟亨。, new: 既濟：亨, reason: Conventional punctuation.}
- {segment: 063-2a.3, old: 小利貞。, new: 小，利貞。, reason: Conventional punctuation.}
- {segment: 063-3a.6, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
- {segment: 063-13a.4, old: 不如西鄰之禴祭實受其福。, new: 不如西鄰之禴祭，實受其福。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: 'beginning: -', new: 'beginning:'' -', reason: Transcription error.}
- {line: 25, old: 'K?o ?ung', new: Gao Zong, reason: Unencoded letter; the name is given in pinyin.}
paragraphs:
- first: 063-2a.2
  last: 063-2a.4
  opening: 既濟亨小利貞
  translation: '4'
- first: 063-3a.2
  last: 063-3a.13
  opening: 彖曰既濟亨小
  kind: commentary
  translation: '7'
- first: 063-4a.2
  last: 063-4a.5
  opening: 象曰水在火上
  kind: commentary
  translation: '10'
- first: 063-5a.2
  last: 063-5a.5
  opening: 初九曳其輪濡
  translation: '13'
- first: 063-6a.2
  last: 063-6a.6
  opening: 象曰曳其輪義
  kind: commentary
  translation: '16'
- first: 063-7a.2
  last: 063-7a.5
  opening: 六二婦喪其茀
  translation: '19'
- first: 063-8a.2
  last: 063-8a.4
  opening: 象曰七日得以
  kind: commentary
  translation: '22'
- first: 063-9a.2
  last: 063-9a.5
  opening: 九三高宗伐鬼
  translation: '25'
- first: 063-10a.2
  last: 063-10a.4
  opening: 象曰三年克之
  kind: commentary
  translation: '28'
- first: 063-11a.2
  last: 063-11a.4
  opening: 六四繻有衣袽
  translation: '31'
- first: 063-12a.2
  last: 063-12a.4
  opening: 象曰終日戒有
  kind: commentary
  translation: '34'
- first: 063-13a.2
  last: 063-13a.4
  opening: 九五東鄰殺牛
  translation: '37'
- first: 063-14a.2
  last: 063-14a.7
  opening: 象曰東鄰殺牛
  kind: commentary
  translation: '40'
- first: 063-15a.2
  last: 063-15a.4
  opening: 上六濡其首厲
  translation: '43'
- first: 063-16a.2
  last: 063-16a.5
  opening: 象曰濡其首厲
  kind: commentary
  translation: '46'
