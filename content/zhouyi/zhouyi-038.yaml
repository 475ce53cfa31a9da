section: zhouyi-xia-jing
title:
  zh: 睽
aliases:
- 睽卦
hexagram: '110101'
translationSource: corpus/yijing/yijing038.txt
corrections:
- {segment: 038-2a.2, old: 睽小事吉。, new: 睽：小事吉。, reason: Conventional punctuation.}
- {segment: 038-3a.13, old: 天地睽而其事同也。, new: 天地睽而其事同也，, reason: Conventional punctuation.}
- {segment: 038-3a.14, old: 男女睽而其志通也。, new: 男女睽而其志通也，, reason: Conventional punctuation.}
- {segment: 038-3a.15, old: 萬物睽而其事類也，, new: 萬物睽而其事類也。, reason: Conventional punctuation.}
- {segment: 038-5a.6, old: 見惡人无咎。, new: 見惡人，无咎。, reason: Conventional punctuation.}
- {segment: 038-10a.4, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
- {segment: 038-13a.3, old: 悔亡。, new: 悔亡，, reason: Conventional punctuation.}
- {segment: 038-15a.7, old: 後說之弧，, new: 後說之弧。, reason: Conventional punctuation.}
- {segment: 038-15a.8, old: 匪寇，, new: 匪寇, reason: Conventional punctuation.}
- {segment: 038-15a.9, old: 婚媾。, new: 婚媾，, reason: Conventional punctuation.}
- {segment: 038-15a.10, old: 往遇雨，, new: 往遇雨, reason: Conventional punctuation.}
paragraphs:
- first: 038-2a.2
  last: 038-2a.2
  opening: 睽小事吉
  translation: '4'
- first: 038-3a.2
  last: 038-3a.16
  opening: 彖曰睽火動而
  kind: commentary
  translation: '7'
- first: 038-4a.2
  last: 038-4a.5
  opening: 象曰上火下澤
  kind: commentary
  translation: '10'
- first: 038-5a.2
  last: 038-5a.6
  opening: 初九悔亡喪馬
  translation: '13'
- first: 038-6a.2
  last: 038-6a.6
  opening: 象曰見惡人以
  kind: commentary
  translation: '16'
- first: 038-7a.2
  last: 038-7a.4
  opening: 九二遇主于巷
  translation: '19'
- first: 038-8a.2
  last: 038-8a.4
  opening: 象曰遇主于巷
  kind: commentary
  translation: '22'
- first: 038-9a.2
  last: 038-9a.6
  opening: 六三見輿曳其
  translation: '25'
- first: 038-10a.2
  last: 038-10a.6
  opening: 象曰見輿曳位
  kind: commentary
  translation: '28'
- first: 038-11a.2
  last: 038-11a.6
  opening: 九四睽孤遇元
  translation: '31'
- first: 038-12a.2
  last: 038-12a.4
  opening: 象曰交孚无咎
  kind: commentary
  translation: '34'
- first: 038-13a.2
  last: 038-13a.5
  opening: 六五悔亡厥宗
  translation: '37'
- first: 038-14a.2
  last: 038-14a.5
  opening: 象曰厥宗噬膚
  kind: commentary
  translation: '40'
- first: 038-15a.2
  last: 038-15a.11
  opening: 上九睽孤見豕
  translation: '43'
- first: 038-16a.2
  last: 038-16a.6
  opening: 象曰遇雨之吉
  kind: commentary
  translation: '46'
