section: zhouyi-xia-jing
title:
  zh: 渙
aliases:
- 渙卦
hexagram: '010011'
translationSource: corpus/yijing/yijing059.txt
corrections:
- {segment: 059-2a.2, old: 渙亨。, new: 渙：亨。, reason: Conventional punctuation.}
- {segment: 059-3a.8, old: 王乃在中也，, new: 王乃在中也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 16, old: ', divided),''is', new: ', (divided),'' is', reason: Transcription error.}
- {line: 16, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 059-2a.2
  last: 059-2a.5
  opening: 渙亨王假有廟
  translation: '4'
- first: 059-3a.2
  last: 059-3a.10
  opening: 彖曰渙亨剛來
  kind: commentary
  translation: '7'
- first: 059-4a.2
  last: 059-4a.6
  opening: 象曰風行水上
  kind: commentary
  translation: '10'
- first: 059-5a.2
  last: 059-5a.4
  opening: 初六用拯馬壯
  translation: '13'
- first: 059-6a.2
  last: 059-6a.6
  opening: 象曰初六之吉
  kind: commentary
  translation: '16'
- first: 059-7a.2
  last: 059-7a.4
  opening: 九二渙奔其机
  translation: '19'
- first: 059-8a.2
  last: 059-8a.4
  opening: 象曰渙奔其机
  kind: commentary
  translation: '22'
- first: 059-9a.2
  last: 059-9a.4
  opening: 六三渙其躬无
  translation: '25'
- first: 059-10a.2
  last: 059-10a.4
  opening: 象曰渙其躬志
  kind: commentary
  translation: '28'
- first: 059-11a.2
  last: 059-11a.6
  opening: 六四渙其群元
  translation: '31'
- first: 059-12a.2
  last: 059-12a.4
  opening: 象曰渙其群元
  kind: commentary
  translation: '34'
- first: 059-13a.2
  last: 059-13a.5
  opening: 九五渙汗其大
  translation: '37'
- first: 059-14a.2
  last: 059-14a.4
  opening: 象曰王居无咎
  kind: commentary
  translation: '40'
- first: 059-15a.2
  last: 059-15a.5
  opening: 上九渙其血去
  translation: '43'
- first: 059-16a.2
  last: 059-16a.4
  opening: 象曰渙其血遠
  kind: commentary
  translation: '46'
