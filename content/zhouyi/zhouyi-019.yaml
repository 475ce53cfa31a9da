section: zhouyi-shang-jing
title:
  zh: 臨
aliases:
- 臨卦
hexagram: '110000'
translationSource: corpus/yijing/yijing019.txt
corrections:
- {segment: 019-2a.2, old: 臨元亨，, new: 臨：元亨，, reason: Conventional punctuation.}
- {segment: 019-7a.3, old: 咸臨吉，, new: 咸臨，吉，, reason: Conventional punctuation.}
- {segment: 019-10a.4, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
- {segment: 019-15a.3, old: 敦臨吉，, new: 敦臨，吉，, reason: Conventional punctuation.}
paragraphs:
- first: 019-2a.2
  last: 019-2a.4
  opening: 臨元亨利貞至
  translation: '4'
- first: 019-3a.2
  last: 019-3a.12
  opening: 彖曰臨剛浸而
  kind: commentary
  translation: '7'
- first: 019-4a.2
  last: 019-4a.6
  opening: 象曰澤上有地
  kind: commentary
  translation: '10'
- first: 019-5a.2
  last: 019-5a.4
  opening: 初九咸臨貞吉
  translation: '13'
- first: 019-6a.2
  last: 019-6a.4
  opening: 象曰咸臨貞吉
  kind: commentary
  translation: '16'
- first: 019-7a.2
  last: 019-7a.4
  opening: 九二咸臨吉无
  translation: '19'
- first: 019-8a.2
  last: 019-8a.4
  opening: 象曰咸臨吉无
  kind: commentary
  translation: '22'
- first: 019-9a.2
  last: 019-9a.6
  opening: 六三甘臨无攸
  translation: '25'
- first: 019-10a.2
  last: 019-10a.7
  opening: 象曰甘臨位不
  kind: commentary
  translation: '28'
- first: 019-11a.2
  last: 019-11a.4
  opening: 六四至臨无咎
  translation: '31'
- first: 019-12a.2
  last: 019-12a.4
  opening: 象曰至臨无咎
  kind: commentary
  translation: '34'
- first: 019-13a.2
  last: 019-13a.5
  opening: 六五知臨大君
  translation: '37'
- first: 019-14a.2
  last: 019-14a.4
  opening: 象曰大君之宜
  kind: commentary
  translation: '40'
- first: 019-15a.2
  last: 019-15a.4
  opening: 上六敦臨吉无
  translation: '43'
- first: 019-16a.2
  last: 019-16a.6
  opening: 象曰敦臨之吉
  kind: commentary
  translation: '46'
