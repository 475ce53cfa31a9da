section: zhouyi-shang-jing
title:
  zh: 噬嗑
aliases:
- 噬嗑卦
hexagram: '100101'
translationSource: corpus/yijing/yijing021.txt
corrections:
- {segment: 021-2a.2, old: 噬嗑亨。, new: 噬嗑：亨，, reason: Conventional punctuation.}
- {segment: 021-3a.3, old: 頤中有物曰噬嗑。, new: 頤中有物，曰噬嗑。, reason: Conventional punctuation.}
- {segment: 021-4a.3, old: 雷電噬嗑。, new: 雷電，噬嗑。, reason: Conventional punctuation.}
- {segment: 021-9a.3, old: 噬腊肉遇毒，, new: 噬腊肉，遇毒，, reason: Conventional punctuation.}
paragraphs:
- first: 021-2a.2
  last: 021-2a.3
  opening: 噬嗑亨利用獄
  translation: '4'
- first: 021-3a.2
  last: 021-3a.12
  opening: 彖曰頤中有物
  kind: commentary
  translation: '7'
- first: 021-4a.2
  last: 021-4a.4
  opening: 象曰雷電噬嗑
  kind: commentary
  translation: '10'
- first: 021-5a.2
  last: 021-5a.4
  opening: 初九屨校滅趾
  translation: '13'
- first: 021-6a.2
  last: 021-6a.4
  opening: 象曰屨校滅趾
  kind: commentary
  translation: '16'
- first: 021-7a.2
  last: 021-7a.4
  opening: 六二噬膚滅鼻
  translation: '19'
- first: 021-8a.2
  last: 021-8a.4
  opening: 象曰噬膚滅鼻
  kind: commentary
  translation: '22'
- first: 021-9a.2
  last: 021-9a.5
  opening: 六三噬腊肉遇
  translation: '25'
- first: 021-10a.2
  last: 021-10a.4
  opening: 象曰遇毒位不
  kind: commentary
  translation: '28'
- first: 021-11a.2
  last: 021-11a.6
  opening: 九四噬乾胏得
  translation: '31'
- first: 021-12a.2
  last: 021-12a.4
  opening: 象曰利艱貞吉
  kind: commentary
  translation: '34'
- first: 021-13a.2
  last: 021-13a.5
  opening: 六五噬乾肉得
  translation: '37'
- first: 021-14a.2
  last: 021-14a.4
  opening: 象曰貞厲无咎
  kind: commentary
  translation: '40'
- first: 021-15a.2
  last: 021-15a.4
  opening: 上九何校滅耳
  translation: '43'
- first: 021-16a.2
  last: 021-16a.4
  opening: 象曰何校滅耳
  kind: commentary
  translation: '46'
