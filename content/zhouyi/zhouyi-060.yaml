section: zhouyi-xia-jing
title:
  zh: 節
aliases:
- 節卦
hexagram: '110010'
translationSource: corpus/yijing/yijing060.txt
corrections:
- {segment: 060-2a.2, old: 節亨。, new: 節：亨，, reason: Conventional punctuation.}
- {segment: 060-2a.3, old: 苦節，, new: 苦節, reason: Conventional punctuation.}
- {segment: 060-10a.8, old: 也。, new: 也？, reason: Conventional punctuation.}
- {segment: 060-11a.3, old: 安節。, new: 安節，, reason: Conventional punctuation.}
- {segment: 060-15a.4, old: 貞凶。, new: 貞凶，, reason: Conventional punctuation.}
paragraphs:
- first: 060-2a.2
  last: 060-2a.4
  opening: 節亨苦節不可
  translation: '4'
- first: 060-3a.2
  last: 060-3a.14
  opening: 彖曰節亨剛柔
  kind: commentary
  translation: '7'
- first: 060-4a.2
  last: 060-4a.6
  opening: 象曰澤上有水
  kind: commentary
  translation: '10'
- first: 060-5a.2
  last: 060-5a.4
  opening: 初九不出戶庭
  translation: '13'
- first: 060-6a.2
  last: 060-6a.4
  opening: 象曰不出戶庭
  kind: commentary
  translation: '16'
- first: 060-7a.2
  last: 060-7a.4
  opening: 九二不出門庭
  translation: '19'
- first: 060-8a.2
  last: 060-8a.4
  opening: 象曰不出門庭
  kind: commentary
  translation: '22'
- first: 060-9a.2
  last: 060-9a.5
  opening: 六三不節若則
  translation: '25'
- first: 060-10a.2
  last: 060-10a.8
  opening: 象曰不節之嗟
  kind: commentary
  translation: '28'
- first: 060-11a.2
  last: 060-11a.4
  opening: 六四安節亨
  translation: '31'
- first: 060-12a.2
  last: 060-12a.6
  opening: 象曰安節之亨
  kind: commentary
  translation: '34'
- first: 060-13a.2
  last: 060-13a.4
  opening: 九五甘節吉往
  translation: '37'
- first: 060-14a.2
  last: 060-14a.6
  opening: 象曰甘節之吉
  kind: commentary
  translation: '40'
- first: 060-15a.2
  last: 060-15a.5
  opening: 上六苦節貞凶
  translation: '43'
- first: 060-16a.2
  last: 060-16a.4
  opening: 象曰苦節貞凶
  kind: commentary
  translation: '46'
