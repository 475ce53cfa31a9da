section: zhouyi-xia-jing
title:
  zh: 損
aliases:
- 損卦
hexagram: '110001'
translationSource: corpus/yijing/yijing041.txt
corrections:
- {segment: 041-2a.2, old: 損有孚，, new: 損：有孚，, reason: Conventional punctuation.}
- {segment: 041-2a.4, old: 无咎可貞。, new: 无咎，可貞，, reason: Conventional punctuation.}
- {segment: 041-2a.6, old: 曷之用，, new: 曷之用？, reason: Conventional punctuation.}
- {segment: 041-3a.11, old: 利有攸往，, new: 利有攸往。, reason: Conventional punctuation.}
- {segment: 041-3a.12, old: 曷之用二簋，, new: 曷之用？二簋, reason: Conventional punctuation.}
- {segment: 041-3a.13, old: 可用享，, new: 可用享。, reason: Conventional punctuation.}
- {segment: 041-3a.14, old: 二簋應有時。, new: 二簋應有時，, reason: Conventional punctuation.}
- {segment: 041-3a.15, old: 損剛益柔有時，, new: 損剛益柔有時。, reason: Conventional punctuation.}
- {segment: 041-5a.4, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
- {segment: 041-7a.3, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: ': -these', new: ': - these', reason: Transcription error.}
- {line: 19, old: ut taking from himself, new: ut taking from himself., reason: Missing period.}
- {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 041-2a.2
  last: 041-2a.7
  opening: 損有孚元吉无
  translation: '4'
- first: 041-3a.2
  last: 041-3a.17
  opening: 彖曰損損下益
  kind: commentary
  translation: '7'
- first: 041-4a.2
  last: 041-4a.5
  opening: 象曰山下有澤
  kind: commentary
  translation: '10'
- first: 041-5a.2
  last: 041-5a.5
  opening: 初九已事遄往
  translation: '13'
- first: 041-6a.2
  last: 041-6a.4
  opening: 象曰已事遄往
  kind: commentary
  translation: '16'
- first: 041-7a.2
  last: 041-7a.6
  opening: 九二利貞征凶
  translation: '19'
- first: 041-8a.2
  last: 041-8a.4
  opening: 象曰九二利貞
  kind: commentary
  translation: '22'
- first: 041-9a.2
  last: 041-9a.4
  opening: 六三三人行則
  translation: '25'
- first: 041-10a.2
  last: 041-10a.5
  opening: 象曰一人行三
  kind: commentary
  translation: '28'
- first: 041-11a.2
  last: 041-11a.5
  opening: 六四損其疾使
  translation: '31'
- first: 041-12a.2
  last: 041-12a.6
  opening: 象曰損其疾亦
  kind: commentary
  translation: '34'
- first: 041-13a.2
  last: 041-13a.5
  opening: 六五或益之十
  translation: '37'
- first: 041-14a.2
  last: 041-14a.5
  opening: 象曰六五元吉
  kind: commentary
  translation: '40'
- first: 041-15a.2
  last: 041-15a.8
  opening: 上九弗損益之
  translation: '43'
- first: 041-16a.2
  last: 041-16a.5
  opening: 象曰弗損益之
  kind: commentary
  translation: '46'
