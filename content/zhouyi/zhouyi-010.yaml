section: zhouyi-shang-jing
title:
  zh: 履
aliases:
- 履卦
hexagram: '110111'
translationSource: corpus/yijing/yijing010.txt
corrections:
- {segment: 010-2a.2, old: 履履虎尾，, new: 履虎尾，, reason: The hexagram name is the first word of the judgment and is not repeated in the received text.}
- {segment: 010-2a.3, old: 不咥人。, new: 不咥人，, reason: Conventional punctuation.}
- {segment: 010-3a.9, old: 亨，, new: 亨。, reason: Conventional punctuation.}
- {segment: 010-5a.3, old: 素履往，, new: 素履，往, reason: Conventional punctuation.}
- {segment: 010-9a.6, old: 咥人凶。, new: 咥人，凶。, reason: Conventional punctuation.}
- {segment: 010-10a.4, old: 不足以有明也，, new: 不足以有明也。, reason: Conventional punctuation.}
- {segment: 010-10a.10, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
- {segment: 010-11a.3, old: 履虎尾愬愬，, new: 履虎尾，愬愬，, reason: Conventional punctuation.}
- {segment: 010-13a.3, old: 夬履貞厲。, new: 夬履，貞厲。, reason: Conventional punctuation.}
- {segment: 010-15a.4, old: 其旋，, new: 其旋, reason: Conventional punctuation.}
paragraphs:
- first: 010-2a.2
  last: 010-2a.4
  opening: 履虎尾不咥人
  translation: '4'
- first: 010-3a.2
  last: 010-3a.12
  opening: 彖曰履柔履剛
  kind: commentary
  translation: '7'
- first: 010-4a.2
  last: 010-4a.6
  opening: 象曰上天下澤
  kind: commentary
  translation: '10'
- first: 010-5a.2
  last: 010-5a.4
  opening: 初九素履往无
  translation: '13'
- first: 010-6a.2
  last: 010-6a.6
  opening: 象曰素履之往
  kind: commentary
  translation: '16'
- first: 010-7a.2
  last: 010-7a.4
  opening: 九二履道坦坦
  translation: '19'
- first: 010-8a.2
  last: 010-8a.4
  opening: 象曰幽人貞吉
  kind: commentary
  translation: '22'
- first: 010-9a.2
  last: 010-9a.7
  opening: 六三眇能視跛
  translation: '25'
- first: 010-10a.2
  last: 010-10a.12
  opening: 象曰眇能視不
  kind: commentary
  translation: '28'
- first: 010-11a.2
  last: 010-11a.4
  opening: 九四履虎尾愬
  translation: '31'
- first: 010-12a.2
  last: 010-12a.4
  opening: 象曰愬愬終吉
  kind: commentary
  translation: '34'
- first: 010-13a.2
  last: 010-13a.3
  opening: 九五夬履貞厲
  translation: '37'
- first: 010-14a.2
  last: 010-14a.4
  opening: 象曰夬履貞厲
  kind: commentary
  translation: '40'
- first: 010-15a.2
  last: 010-15a.5
  opening: 上九視履考祥
  translation: '43'
- first: 010-16a.2
  last: 010-16a.5
  opening: 象曰元吉在上
  kind: commentary
  translation: '46'
