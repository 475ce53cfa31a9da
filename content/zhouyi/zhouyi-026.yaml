section: zhouyi-shang-jing
title:
  zh: 大畜
aliases:
- 大畜卦
hexagram: '111001'
translationSource: corpus/yijing/yijing026.txt
corrections:
- {segment: 026-2a.2, old: 大畜利貞。, new: 大畜：利貞，, reason: Conventional punctuation.}
- {segment: 026-2a.3, old: 不家食吉。, new: 不家食，吉。, reason: Conventional punctuation.}
- {segment: 026-3a.4, old: 剛健篤實，, new: 剛健篤實, reason: Conventional punctuation.}
- {segment: 026-3a.5, old: 煇光日新。, new: 輝光，日新, reason: Standard form of the character.}
- {segment: 026-3a.6, old: 其德剛上而尚賢，, new: 其德。剛上而尚賢，, reason: Conventional punctuation.}
- {segment: 026-3a.8, old: 大正也，, new: 大正也。, reason: Conventional punctuation.}
- {segment: 026-3a.10, old: 養賢也，, new: 養賢也。, reason: Conventional punctuation.}
- {segment: 026-4a.5, old: 往行以畜, new: 往行，以畜, reason: Conventional punctuation.}
- {segment: 026-5a.4, old: 利己。, new: 利已。, reason: Confusable glyph; sbck-zhouyi and siku-zhouyi read 已.}
- {segment: 026-6a.3, old: 有厲利己，, new: 有厲利已，, reason: Confusable glyph; sbck-zhouyi and siku-zhouyi read 已.}
translationCorrections:
- {line: 31, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
- {line: 34, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
- {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
- {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 026-2a.2
  last: 026-2a.4
  opening: 大畜利貞不家
  translation: '4'
- first: 026-3a.2
  last: 026-3a.12
  opening: 彖曰大畜剛健
  kind: commentary
  translation: '7'
- first: 026-4a.2
  last: 026-4a.5
  opening: 象曰天在山中
  kind: commentary
  translation: '10'
- first: 026-5a.2
  last: 026-5a.4
  opening: 初九有厲利已
  translation: '13'
- first: 026-6a.2
  last: 026-6a.4
  opening: 象曰有厲利已
  kind: commentary
  translation: '16'
- first: 026-7a.2
  last: 026-7a.3
  opening: 九二輿說輹
  translation: '19'
- first: 026-8a.2
  last: 026-8a.4
  opening: 象曰輿說輹中
  kind: commentary
  translation: '22'
- first: 026-9a.2
  last: 026-9a.6
  opening: 九三良馬逐利
  translation: '25'
- first: 026-10a.2
  last: 026-10a.4
  opening: 象曰利有攸往
  kind: commentary
  translation: '28'
- first: 026-11a.2
  last: 026-11a.4
  opening: 六四童牛之牿
  translation: '31'
- first: 026-12a.2
  last: 026-12a.4
  opening: 象曰六四元吉
  kind: commentary
  translation: '34'
- first: 026-13a.2
  last: 026-13a.4
  opening: 六五豶豕之牙
  translation: '37'
- first: 026-14a.2
  last: 026-14a.6
  opening: 象曰六五之吉
  kind: commentary
  translation: '40'
- first: 026-15a.2
  last: 026-15a.4
  opening: 上九何天之衢
  translation: '43'
- first: 026-16a.2
  last: 026-16a.4
  opening: 象曰何天之衢
  kind: commentary
  translation: '46'
