section: zhouyi-xia-jing
title:
  zh: 升
aliases:
- 升卦
hexagram: '011000'
translationSource: corpus/yijing/yijing046.txt
corrections:
- {segment: 046-2a.2, old: 升元亨。, new: 升：元亨，, reason: Conventional punctuation.}
- {segment: 046-2a.4, old: 勿恤。, new: 勿恤，, reason: Conventional punctuation.}
- {segment: 046-3a.9, old: 有慶也，, new: 有慶也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 31, old: 'Kh?', new: Qi, reason: Unencoded letter; the name is given in pinyin.}
- {line: 34, old: 'Kh?', new: Qi, reason: Unencoded letter; the name is given in pinyin.}
- {line: 34, old: to prevent, new: to present, reason: Transcription error.}
- {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
- {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 046-2a.2
  last: 046-2a.5
  opening: 升元亨用見大
  translation: '4'
- first: 046-3a.2
  last: 046-3a.11
  opening: 彖曰柔以時升
  kind: commentary
  translation: '7'
- first: 046-4a.2
  last: 046-4a.5
  opening: 象曰地中生木
  kind: commentary
  translation: '10'
- first: 046-5a.2
  last: 046-5a.4
  opening: 初六允升大吉
  translation: '13'
- first: 046-6a.2
  last: 046-6a.4
  opening: 象曰允升大吉
  kind: commentary
  translation: '16'
- first: 046-7a.2
  last: 046-7a.4
  opening: 九二孚乃利用
  translation: '19'
- first: 046-8a.2
  last: 046-8a.6
  opening: 象曰九二之孚
  kind: commentary
  translation: '22'
- first: 046-9a.2
  last: 046-9a.3
  opening: 九三升虛邑
  translation: '25'
- first: 046-10a.2
  last: 046-10a.4
  opening: 象曰升虛邑无
  kind: commentary
  translation: '28'
- first: 046-11a.2
  last: 046-11a.4
  opening: 六四王用亨于
  translation: '31'
- first: 046-12a.2
  last: 046-12a.4
  opening: 象曰王用亨于
  kind: commentary
  translation: '34'
- first: 046-13a.2
  last: 046-13a.4
  opening: 六五貞吉升階
  translation: '37'
- first: 046-14a.2
  last: 046-14a.4
  opening: 象曰貞吉升階
  kind: commentary
  translation: '40'
- first: 046-15a.2
  last: 046-15a.4
  opening: 上六冥升利于
  translation: '43'
- first: 046-16a.2
  last: 046-16a.5
  opening: 象曰冥升在上
  kind: commentary
  translation: '46'
