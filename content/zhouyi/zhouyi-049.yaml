section: zhouyi-xia-jing
title:
  zh: 革
aliases:
- 革卦
hexagram: '101110'
translationSource: corpus/yijing/yijing049.txt
corrections:
- {segment: 049-2a.2, old: 革巳日乃孚。, new: 革：已日乃孚。, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
- {segment: 049-3a.6, old: 其志不相得曰革。, new: 其志不相得，曰革。, reason: Conventional punctuation.}
- {segment: 049-3a.7, old: 巳日乃孚，, new: 已日乃孚，, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
- {segment: 049-4a.5, old: 君子以治厤明時。, new: 君子以治歷明時。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 049-7a.3, old: 巳日乃革之，, new: 已日乃革之，, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
- {segment: 049-8a.3, old: 巳日革之，, new: 已日革之，, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
- {segment: 049-9a.3, old: 征凶。, new: 征凶，, reason: Conventional punctuation.}
- {segment: 049-9a.5, old: 革言三就有孚。, new: 革言三就，有孚。, reason: Conventional punctuation.}
- {segment: 049-10a.4, old: 又何之矣。, new: 又何之矣？, reason: Conventional punctuation.}
- {segment: 049-11a.3, old: 悔亡。, new: 悔亡，, reason: Conventional punctuation.}
- {segment: 049-11a.4, old: 有孚改命吉。, new: 有孚改命，吉。, reason: Conventional punctuation.}
- {segment: 049-16a.4, old: 其文蔚也，, new: 其文蔚也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: 'Hsi?', new: Xia, reason: Unencoded letter; the name is given in pinyin.}
- {line: 7, old: Thang, new: Tang, reason: Transcription error.}
- {line: 16, old: should in his, new: should not in his, reason: The negative of 不可以有為 is missing.}
paragraphs:
- first: 049-2a.2
  last: 049-2a.5
  opening: 革已日乃孚元
  translation: '4'
- first: 049-3a.2
  last: 049-3a.21
  opening: 彖曰革水火相
  kind: commentary
  translation: '7'
- first: 049-4a.2
  last: 049-4a.5
  opening: 象曰澤中有火
  kind: commentary
  translation: '10'
- first: 049-5a.2
  last: 049-5a.3
  opening: 初九鞏用黃牛
  translation: '13'
- first: 049-6a.2
  last: 049-6a.4
  opening: 象曰鞏用黃牛
  kind: commentary
  translation: '16'
- first: 049-7a.2
  last: 049-7a.5
  opening: 六二已日乃革
  translation: '19'
- first: 049-8a.2
  last: 049-8a.4
  opening: 象曰已日革之
  kind: commentary
  translation: '22'
- first: 049-9a.2
  last: 049-9a.5
  opening: 九三征凶貞厲
  translation: '25'
- first: 049-10a.2
  last: 049-10a.4
  opening: 象曰革言三就
  kind: commentary
  translation: '28'
- first: 049-11a.2
  last: 049-11a.4
  opening: 九四悔亡有孚
  translation: '31'
- first: 049-12a.2
  last: 049-12a.6
  opening: 象曰改命之吉
  kind: commentary
  translation: '34'
- first: 049-13a.2
  last: 049-13a.4
  opening: 九五大人虎變
  translation: '37'
- first: 049-14a.2
  last: 049-14a.4
  opening: 象曰大人虎變
  kind: commentary
  translation: '40'
- first: 049-15a.2
  last: 049-15a.6
  opening: 上六君子豹變
  translation: '43'
- first: 049-16a.2
  last: 049-16a.6
  opening: 象曰君子豹變
  kind: commentary
  translation: '46'
