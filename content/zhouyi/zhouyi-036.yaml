section: zhouyi-xia-jing
title:
  zh: 明夷
aliases:
- 明夷卦
hexagram: '101000'
translationSource: corpus/yijing/yijing036.txt
corrections:
- {segment: 036-2a.2, old: 明夷利艱貞。, new: 明夷：利艱貞。, reason: Conventional punctuation.}
- {segment: 036-4a.5, old: 君子以莅眾用晦而明。, new: 君子以莅眾，用晦而明。, reason: Conventional punctuation.}
- {segment: 036-7a.5, old: 用拯馬，, new: 用拯馬, reason: Conventional punctuation.}
- {segment: 036-7a.6, old: 壯吉。, new: 壯，吉。, reason: Conventional punctuation.}
- {segment: 036-11a.4, old: 獲明夷之心于出門庭。, new: 獲明夷之心，于出門庭。, reason: Conventional punctuation.}
- {segment: 036-15a.3, old: 不明，, new: 不明, reason: Conventional punctuation.}
- {segment: 036-15a.4, old: 晦。初登于天，, new: 晦，初登于天，, reason: Conventional punctuation.}
- {segment: 036-16a.4, old: 照四國也，, new: 照四國也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: 'K?', new: Ji, reason: Unencoded letter; the name is given in pinyin.}
- {line: 7, old: 'correctness: -', new: 'correctness:'' -', reason: Transcription error.}
- {line: 31, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
- {line: 37, old: 'K?', new: Ji, reason: Unencoded letter; the name is given in pinyin.}
- {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
- {line: 40, old: 'K?', new: Ji, reason: Unencoded letter; the name is given in pinyin.}
- {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 036-2a.2
  last: 036-2a.2
  opening: 明夷利艱貞
  translation: '4'
- first: 036-3a.2
  last: 036-3a.11
  opening: 彖曰明入地中
  kind: commentary
  translation: '7'
- first: 036-4a.2
  last: 036-4a.5
  opening: 象曰明入地中
  kind: commentary
  translation: '10'
- first: 036-5a.2
  last: 036-5a.8
  opening: 初九明夷于飛
  translation: '13'
- first: 036-6a.2
  last: 036-6a.6
  opening: 象曰君子于行
  kind: commentary
  translation: '16'
- first: 036-7a.2
  last: 036-7a.6
  opening: 六二明夷夷于
  translation: '19'
- first: 036-8a.2
  last: 036-8a.6
  opening: 象曰六二之吉
  kind: commentary
  translation: '22'
- first: 036-9a.2
  last: 036-9a.5
  opening: 九三明夷于南
  translation: '25'
- first: 036-10a.2
  last: 036-10a.5
  opening: 象曰南狩之志
  kind: commentary
  translation: '28'
- first: 036-11a.2
  last: 036-11a.4
  opening: 六四入于左腹
  translation: '31'
- first: 036-12a.2
  last: 036-12a.4
  opening: 象曰入于左腹
  kind: commentary
  translation: '34'
- first: 036-13a.2
  last: 036-13a.4
  opening: 六五箕子之明
  translation: '37'
- first: 036-14a.2
  last: 036-14a.7
  opening: 象曰箕子之貞
  kind: commentary
  translation: '40'
- first: 036-15a.2
  last: 036-15a.5
  opening: 上六不明晦初
  translation: '43'
- first: 036-16a.2
  last: 036-16a.6
  opening: 象曰初登于天
  kind: commentary
  translation: '46'
