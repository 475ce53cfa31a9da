section: zhouyi-xia-jing
title:
  zh: 歸妹
aliases:
- 歸妹卦
hexagram: '110100'
translationSource: corpus/yijing/yijing054.txt
corrections:
- {segment: 054-2a.2, old: 歸妹征凶，, new: 歸妹：征凶，, reason: Conventional punctuation.}
- {segment: 054-3a.11, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
- {segment: 054-5a.3, old: 歸妹以娣。, new: 歸妹以娣，, reason: Conventional punctuation.}
- {segment: 054-6a.4, old: 以恆也，, new: 以恆也。, reason: Conventional punctuation.}
- {segment: 054-6a.5, old: 跛能履，, new: 跛能履, reason: Conventional punctuation.}
- {segment: 054-6a.6, old: 吉, new: 吉，, reason: Conventional punctuation.}
- {segment: 054-15a.3, old: 女承筐，, new: 女承筐, reason: Conventional punctuation.}
- {segment: 054-15a.5, old: 士刲羊，, new: 士刲羊, reason: Conventional punctuation.}
translationCorrections:
- {line: 46, old: '),about', new: '), about', reason: Missing space.}
paragraphs:
- first: 054-2a.2
  last: 054-2a.3
  opening: 歸妹征凶无攸
  translation: '4'
- first: 054-3a.2
  last: 054-3a.13
  opening: 彖曰歸妹天地
  kind: commentary
  translation: '7'
- first: 054-4a.2
  last: 054-4a.5
  opening: 象曰澤上有雷
  kind: commentary
  translation: '10'
- first: 054-5a.2
  last: 054-5a.5
  opening: 初九歸妹以娣
  translation: '13'
- first: 054-6a.2
  last: 054-6a.7
  opening: 象曰歸妹以娣
  kind: commentary
  translation: '16'
- first: 054-7a.2
  last: 054-7a.4
  opening: 九二眇能視利
  translation: '19'
- first: 054-8a.2
  last: 054-8a.4
  opening: 象曰利幽人之
  kind: commentary
  translation: '22'
- first: 054-9a.2
  last: 054-9a.4
  opening: 六三歸妹以須
  translation: '25'
- first: 054-10a.2
  last: 054-10a.4
  opening: 象曰歸妹以須
  kind: commentary
  translation: '28'
- first: 054-11a.2
  last: 054-11a.4
  opening: 九四歸妹愆期
  translation: '31'
- first: 054-12a.2
  last: 054-12a.5
  opening: 象曰愆期之志
  kind: commentary
  translation: '34'
- first: 054-13a.2
  last: 054-13a.6
  opening: 六五帝乙歸妹
  translation: '37'
- first: 054-14a.2
  last: 054-14a.6
  opening: 象曰帝乙歸妹
  kind: commentary
  translation: '40'
- first: 054-15a.2
  last: 054-15a.7
  opening: 上六女承筐无
  translation: '43'
- first: 054-16a.2
  last: 054-16a.8
  opening: 象曰上六无實
  kind: commentary
  translation: '46'
