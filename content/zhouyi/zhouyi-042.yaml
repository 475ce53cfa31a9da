section: zhouyi-xia-jing
title:
  zh: 益
aliases:
- 益卦
hexagram: '100011'
translationSource: corpus/yijing/yijing042.txt
corrections:
- {segment: 042-2a.2, old: 益利有攸往。, new: 益：利有攸往，, reason: Conventional punctuation.}
- {segment: 042-3a.9, old: 中正有慶，, new: 中正有慶。, reason: Conventional punctuation.}
- {segment: 042-4a.3, old: 風雷益。, new: 風雷，益。, reason: Conventional punctuation.}
- {segment: 042-7a.3, old: 或益之，, new: 或益之, reason: Conventional punctuation.}
- {segment: 042-7a.4, old: 十朋之龜弗克違。, new: 十朋之龜，弗克違，, reason: Conventional punctuation.}
- {segment: 042-9a.3, old: 益之，, new: 益之, reason: Conventional punctuation.}
- {segment: 042-9a.4, old: 用凶事无咎。, new: 用凶事，无咎。, reason: Conventional punctuation.}
- {segment: 042-9a.5, old: 有孚，, new: 有孚, reason: Conventional punctuation.}
- {segment: 042-9a.6, old: 中行。, new: 中行，, reason: Conventional punctuation.}
- {segment: 042-11a.3, old: 中行告公，, new: 中行，告公, reason: Conventional punctuation.}
- {segment: 042-13a.4, old: 勿問，, new: 勿問, reason: Conventional punctuation.}
- {segment: 042-13a.5, old: 元吉。, new: 元吉，, reason: Conventional punctuation.}
- {segment: 042-14a.5, old: 之矣，, new: 之矣。, reason: Conventional punctuation.}
- {segment: 042-16a.4, old: 偏辭也，, new: 偏辭也。, reason: Conventional punctuation.}
paragraphs:
- first: 042-2a.2
  last: 042-2a.3
  opening: 益利有攸往利
  translation: '4'
- first: 042-3a.2
  last: 042-3a.17
  opening: 彖曰益損上益
  kind: commentary
  translation: '7'
- first: 042-4a.2
  last: 042-4a.5
  opening: 象曰風雷益君
  kind: commentary
  translation: '10'
- first: 042-5a.2
  last: 042-5a.5
  opening: 初九利用為大
  translation: '13'
- first: 042-6a.2
  last: 042-6a.4
  opening: 象曰元吉无咎
  kind: commentary
  translation: '16'
- first: 042-7a.2
  last: 042-7a.7
  opening: 六二或益之十
  translation: '19'
- first: 042-8a.2
  last: 042-8a.4
  opening: 象曰或益之自
  kind: commentary
  translation: '22'
- first: 042-9a.2
  last: 042-9a.7
  opening: 六三益之用凶
  translation: '25'
- first: 042-10a.2
  last: 042-10a.4
  opening: 象曰益用凶事
  kind: commentary
  translation: '28'
- first: 042-11a.2
  last: 042-11a.4
  opening: 六四中行告公
  translation: '31'
- first: 042-12a.2
  last: 042-12a.4
  opening: 象曰告公從以
  kind: commentary
  translation: '34'
- first: 042-13a.2
  last: 042-13a.6
  opening: 九五有孚惠心
  translation: '37'
- first: 042-14a.2
  last: 042-14a.7
  opening: 象曰有孚惠心
  kind: commentary
  translation: '40'
- first: 042-15a.2
  last: 042-15a.6
  opening: 上九莫益之或
  translation: '43'
- first: 042-16a.2
  last: 042-16a.6
  opening: 象曰莫益之偏
  kind: commentary
  translation: '46'
