section: zhouyi-shang-jing
title:
  zh: 豫
aliases:
- 豫卦
hexagram: '000100'
translationSource: corpus/yijing/yijing016.txt
corrections:
- {segment: 016-2a.2, old: 豫利建侯行師。, new: 豫：利建侯行師。, reason: Conventional punctuation.}
- {segment: 016-3a.14, old: 則刑罰清而民服，, new: 則刑罰清而民服。, reason: Conventional punctuation.}
- {segment: 016-4a.6, old: 殷薦之上帝以配祖考。, new: 殷薦之上帝，以配祖考。, reason: Conventional punctuation.}
- {segment: 016-9a.3, old: 盱豫，, new: 盱豫, reason: Conventional punctuation.}
- {segment: 016-11a.5, old: 勿疑。, new: 勿疑，, reason: Conventional punctuation.}
- {segment: 016-14a.4, old: 乘剛也，, new: 乘剛也。, reason: Conventional punctuation.}
- {segment: 016-15a.3, old: 冥豫成，, new: 冥豫，成, reason: Conventional punctuation.}
translationCorrections:
- {line: 16, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
- {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
- {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
- {line: 43, old: topmost six, new: topmost SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 016-2a.2
  last: 016-2a.2
  opening: 豫利建侯行師
  translation: '4'
- first: 016-3a.2
  last: 016-3a.15
  opening: 彖曰豫剛應而
  kind: commentary
  translation: '7'
- first: 016-4a.2
  last: 016-4a.6
  opening: 象曰雷出地奮
  kind: commentary
  translation: '10'
- first: 016-5a.2
  last: 016-5a.4
  opening: 初六鳴豫凶
  translation: '13'
- first: 016-6a.2
  last: 016-6a.6
  opening: 象曰初六鳴豫
  kind: commentary
  translation: '16'
- first: 016-7a.2
  last: 016-7a.5
  opening: 六二介于石不
  translation: '19'
- first: 016-8a.2
  last: 016-8a.4
  opening: 象曰不終日貞
  kind: commentary
  translation: '22'
- first: 016-9a.2
  last: 016-9a.4
  opening: 六三盱豫悔遲
  translation: '25'
- first: 016-10a.2
  last: 016-10a.4
  opening: 象曰盱豫有悔
  kind: commentary
  translation: '28'
- first: 016-11a.2
  last: 016-11a.6
  opening: 九四由豫大有
  translation: '31'
- first: 016-12a.2
  last: 016-12a.4
  opening: 象曰由豫大有
  kind: commentary
  translation: '34'
- first: 016-13a.2
  last: 016-13a.4
  opening: 六五貞疾恆不
  translation: '37'
- first: 016-14a.2
  last: 016-14a.6
  opening: 象曰六五貞疾
  kind: commentary
  translation: '40'
- first: 016-15a.2
  last: 016-15a.5
  opening: 上六冥豫成有
  translation: '43'
- first: 016-16a.2
  last: 016-16a.6
  opening: 象曰冥豫在上
  kind: commentary
  translation: '46'
