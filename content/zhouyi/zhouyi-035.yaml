section: zhouyi-xia-jing
title:
  zh: 晉
aliases:
- 晉卦
hexagram: '000101'
translationSource: corpus/yijing/yijing035.txt
corrections:
- {segment: 035-2a.2, old: 晉康侯用錫馬蕃庶，, new: 晉：康侯用錫馬蕃庶，, reason: Conventional punctuation.}
- {segment: 035-3a.5, old: 明出地上。, new: 明出地上，, reason: Conventional punctuation.}
- {segment: 035-3a.11, old: 錫馬蕃庶晝日三接, new: 錫馬蕃庶，晝日三接, reason: Conventional punctuation.}
- {segment: 035-6a.4, old: 獨行正也，, new: 獨行正也。, reason: Conventional punctuation.}
- {segment: 035-7a.3, old: 晉如，, new: 晉如, reason: Conventional punctuation.}
- {segment: 035-7a.6, old: 受茲介福于其王母。, new: 受茲介福，于其王母。, reason: Conventional punctuation.}
- {segment: 035-10a.4, old: 之，志上行也。, new: 之志，上行也。, reason: Conventional punctuation.}
paragraphs:
- first: 035-2a.2
  last: 035-2a.3
  opening: 晉康侯用錫馬
  translation: '4'
- first: 035-3a.2
  last: 035-3a.12
  opening: 彖曰晉進也明
  kind: commentary
  translation: '7'
- first: 035-4a.2
  last: 035-4a.5
  opening: 象曰明出地上
  kind: commentary
  translation: '10'
- first: 035-5a.2
  last: 035-5a.6
  opening: 初六晉如摧如
  translation: '13'
- first: 035-6a.2
  last: 035-6a.6
  opening: 象曰晉如摧如
  kind: commentary
  translation: '16'
- first: 035-7a.2
  last: 035-7a.6
  opening: 六二晉如愁如
  translation: '19'
- first: 035-8a.2
  last: 035-8a.4
  opening: 象曰受茲介福
  kind: commentary
  translation: '22'
- first: 035-9a.2
  last: 035-9a.4
  opening: 六三眾允悔亡
  translation: '25'
- first: 035-10a.2
  last: 035-10a.4
  opening: 象曰眾允之志
  kind: commentary
  translation: '28'
- first: 035-11a.2
  last: 035-11a.4
  opening: 九四晉如鼫鼠
  translation: '31'
- first: 035-12a.2
  last: 035-12a.4
  opening: 象曰鼫鼠貞厲
  kind: commentary
  translation: '34'
- first: 035-13a.2
  last: 035-13a.6
  opening: 六五悔亡失得
  translation: '37'
- first: 035-14a.2
  last: 035-14a.4
  opening: 象曰失得勿恤
  kind: commentary
  translation: '40'
- first: 035-15a.2
  last: 035-15a.7
  opening: 上九晉其角維
  translation: '43'
- first: 035-16a.2
  last: 035-16a.4
  opening: 象曰維用伐邑
  kind: commentary
  translation: '46'
