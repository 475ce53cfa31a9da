section: zhouyi-shang-jing
title:
  zh: 坤
aliases:
- 坤卦
hexagram: '000000'
translationSource: corpus/yijing/yijing002.txt
corrections:
- {segment: 002-2a.2, old: 坤元亨。, new: 坤：元亨，, reason: Conventional punctuation.}
- {segment: 002-2a.5, old: 先迷後得主，, new: 先迷，後得主，, reason: Conventional punctuation.}
- {segment: 002-2a.6, old: 利，西南得朋，, new: 利。西南得朋，, reason: Conventional punctuation.}
- {segment: 002-4a.3, old: 地勢坤。, new: 地勢坤，, reason: Conventional punctuation.}
- {segment: 002-7a.3, old: 直，方，, new: 直方, reason: Conventional punctuation.}
- {segment: 002-8a.7, old: 也，, new: 也。, reason: Conventional punctuation.}
- {segment: 002-13a.3, old: 黃裳元吉。, new: 黃裳，元吉。, reason: Conventional punctuation.}
- {segment: 002-19a.4, old: 至靜而德方，, new: 至靜而德方。, reason: Conventional punctuation.}
- {segment: 002-19a.7, old: 坤道其順乎，, new: 坤道其順乎！, reason: Conventional punctuation.}
- {segment: 002-19a.9, old: 積善之家必有餘慶，, new: 積善之家，必有餘慶；, reason: Conventional punctuation.}
- {segment: 002-19a.10, old: 積不善之家必有餘殃。, new: 積不善之家，必有餘殃。, reason: Conventional punctuation.}
- {segment: 002-20a.2, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
- {segment: 002-20a.3, old: 履霜，, new: 「履霜，, reason: Conventional punctuation.}
- {segment: 002-20a.4, old: 堅冰至，, new: 堅冰至」，, reason: Conventional punctuation.}
- {segment: 002-20a.6, old: 直, new: 直，, reason: Conventional punctuation.}
- {segment: 002-20a.7, old: 其正也，, new: 其正也；, reason: Conventional punctuation.}
- {segment: 002-20a.8, old: 方, new: 方，, reason: Conventional punctuation.}
- {segment: 002-20a.13, old: 直，, new: 「直, reason: Conventional punctuation.}
- {segment: 002-20a.14, old: 方，大，, new: 方大，, reason: Conventional punctuation.}
- {segment: 002-20a.15, old: 不習无不利，, new: 不習无不利」，, reason: Conventional punctuation.}
- {segment: 002-20a.17, old: 陰雖有美, new: 陰雖有美，, reason: Conventional punctuation.}
- {segment: 002-20a.27, old: 有終, new: 有終也。, reason: Moves the segment boundary to the end of the paragraph.}
- {segment: 002-20a.28, old: 也。天地變化，, new: 天地變化，, reason: Moves the segment boundary to the end of the paragraph.}
- {segment: 002-20a.29, old: 草木蕃。, new: 草木蕃；, reason: Conventional punctuation.}
- {segment: 002-20a.32, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
- {segment: 002-20a.33, old: 括囊，, new: 「括囊，, reason: Conventional punctuation.}
- {segment: 002-20a.34, old: 无咎无譽，, new: 无咎无譽」，, reason: Conventional punctuation.}
- {segment: 002-20a.53, old: 者，天地之雜也。, new: 者，天地之雜也，, reason: Conventional punctuation.}
translationCorrections:
- {line: 21, old: '),is', new: '), is', reason: Missing space.}
- {line: 21, old: second six, new: second SIX, reason: Small capitals lost in transcription.}
- {line: 27, old: tinder, new: under, reason: Transcription error.}
- {line: 27, old: 'service: -', new: 'service:'' -', reason: Transcription error.}
- {line: 39, old: S. 'The Yellow, new: '''The yellow', reason: Transcription error.}
- {line: 45, old: 'wild: -', new: 'wild:'' -', reason: Transcription error.}
- {line: 48, old: number six, new: number SIX, reason: Small capitals lost in transcription.}
- {line: 51, old: 'SIX: -', new: 'SIX:'' -', reason: Transcription error.}
- {line: 65, old: is-'not, new: is 'not, reason: Transcription error.}
paragraphs:
- first: 002-2a.2
  last: 002-2a.8
  opening: 坤元亨利牝馬
  translation: '3'
- first: 002-3a.2
  last: 002-3a.32
  opening: 彖曰至哉坤元
  kind: commentary
  translation: '6'
- first: 002-4a.2
  last: 002-4a.4
  opening: 象曰地勢坤君
  kind: commentary
  translation: '9'
- first: 002-5a.2
  last: 002-5a.4
  opening: 初六履霜堅冰
  translation: '12'
- first: 002-6a.2
  last: 002-6a.8
  opening: 象曰履霜堅冰
  kind: commentary
  translation: '15'
- first: 002-7a.2
  last: 002-7a.4
  opening: 六二直方大不
  translation: '18'
- first: 002-8a.2
  last: 002-8a.9
  opening: 象曰六二之動
  kind: commentary
  translation: '21'
- first: 002-9a.2
  last: 002-9a.5
  opening: 六三含章可貞
  translation: '24'
- first: 002-10a.2
  last: 002-10a.6
  opening: 象曰含章可貞
  kind: commentary
  translation: '27'
- first: 002-11a.2
  last: 002-11a.4
  opening: 六四括囊无咎
  translation: '30'
- first: 002-12a.2
  last: 002-12a.4
  opening: 象曰括囊无咎
  kind: commentary
  translation: '33'
- first: 002-13a.2
  last: 002-13a.3
  opening: 六五黃裳元吉
  translation: '36'
- first: 002-14a.2
  last: 002-14a.4
  opening: 象曰黃裳元吉
  kind: commentary
  translation: '39'
- first: 002-15a.2
  last: 002-15a.4
  opening: 上六龍戰于野
  translation: '42'
- first: 002-16a.2
  last: 002-16a.4
  opening: 象曰龍戰于野
  kind: commentary
  translation: '45'
- first: 002-17a.2
  last: 002-17a.3
  opening: 用六利永貞
  translation: '48'
- first: 002-18a.2
  last: 002-18a.4
  opening: 象曰用六永貞
  kind: commentary
  translation: '51'
- first: 002-19a.2
  last: 002-19a.8
  opening: 文言曰坤至柔
  kind: commentary
  translation: '55'
- first: 002-19a.9
  last: 002-20a.5
  opening: 積善之家必有
  kind: commentary
  translation: '58'
- first: 002-20a.6
  last: 002-20a.16
  opening: 直其正也方其
  kind: commentary
  translation: '61'
- first: 002-20a.17
  last: 002-20a.27
  opening: 陰雖有美含之
  kind: commentary
  translation: {lines: '65', endsBefore: Through the changes}
- first: 002-20a.28
  last: 002-20a.35
  opening: 天地變化草木
  kind: commentary
  translation: {lines: '65', startsAt: Through the changes}
- first: 002-20a.36
  last: 002-20a.42
  opening: 君子黃中通理
  kind: commentary
  translation: '68'
- first: 002-20a.43
  last: 002-20a.54
  opening: 陰疑於陽必戰
  kind: commentary
  translation: '71'
