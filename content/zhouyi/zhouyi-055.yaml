section: zhouyi-xia-jing
title:
  zh: 豐
aliases:
- 豐卦
hexagram: '101100'
translationSource: corpus/yijing/yijing055.txt
corrections:
- {segment: 055-2a.2, old: 豐亨，, new: 豐：亨，, reason: Conventional punctuation.}
- {segment: 055-3a.14, old: 與時消息，, new: 與時消息。, reason: Conventional punctuation.}
- {segment: 055-3a.15, old: 而況於人乎，, new: 而況於人乎？, reason: Conventional punctuation.}
- {segment: 055-7a.6, old: 有孚，, new: 有孚, reason: Conventional punctuation.}
- {segment: 055-7a.7, old: 發若吉。, new: 發若，吉。, reason: Conventional punctuation.}
- {segment: 055-10a.4, old: 不可大事也，, new: 不可大事也。, reason: Conventional punctuation.}
- {segment: 055-12a.6, old: 幽不明也，, new: 幽不明也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 40, old: ',''is', new: ','' is', reason: Transcription error.}
- {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 055-2a.2
  last: 055-2a.5
  opening: 豐亨王假之勿
  translation: '4'
- first: 055-3a.2
  last: 055-3a.16
  opening: 彖曰豐大也明
  kind: commentary
  translation: '7'
- first: 055-4a.2
  last: 055-4a.5
  opening: 象曰雷電皆至
  kind: commentary
  translation: '10'
- first: 055-5a.2
  last: 055-5a.5
  opening: 初九遇其配主
  translation: '13'
- first: 055-6a.2
  last: 055-6a.4
  opening: 象曰雖旬无咎
  kind: commentary
  translation: '16'
- first: 055-7a.2
  last: 055-7a.7
  opening: 六二豐其蔀日
  translation: '19'
- first: 055-8a.2
  last: 055-8a.4
  opening: 象曰有孚發若
  kind: commentary
  translation: '22'
- first: 055-9a.2
  last: 055-9a.6
  opening: 九三豐其沛日
  translation: '25'
- first: 055-10a.2
  last: 055-10a.6
  opening: 象曰豐其沛不
  kind: commentary
  translation: '28'
- first: 055-11a.2
  last: 055-11a.6
  opening: 九四豐其蔀日
  translation: '31'
- first: 055-12a.2
  last: 055-12a.9
  opening: 象曰豐其蔀位
  kind: commentary
  translation: '34'
- first: 055-13a.2
  last: 055-13a.5
  opening: 六五來章有慶
  translation: '37'
- first: 055-14a.2
  last: 055-14a.6
  opening: 象曰六五之吉
  kind: commentary
  translation: '40'
- first: 055-15a.2
  last: 055-15a.8
  opening: 上六豐其屋蔀
  translation: '43'
- first: 055-16a.2
  last: 055-16a.7
  opening: 象曰豐其屋天
  kind: commentary
  translation: '46'
