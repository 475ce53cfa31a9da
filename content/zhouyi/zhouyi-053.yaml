section: zhouyi-xia-jing
title:
  zh: 漸
aliases:
- 漸卦
hexagram: '001011'
translationSource: corpus/yijing/yijing053.txt
corrections:
- {segment: 053-2a.2, old: 漸女歸吉。, new: 漸：女歸吉，, reason: Conventional punctuation.}
- {segment: 053-3a.3, old: 漸之進也。, new: 漸之進也，, reason: Conventional punctuation.}
- {segment: 053-3a.5, old: 也，進得位，, new: 也。進得位，, reason: Conventional punctuation.}
- {segment: 053-3a.9, old: 其位，, new: 其位, reason: Conventional punctuation.}
- {segment: 053-5a.3, old: 鴻漸于干。, new: 鴻漸于干，, reason: Conventional punctuation.}
- {segment: 053-5a.4, old: 小子厲有言，, new: 小子厲，有言，, reason: Conventional punctuation.}
- {segment: 053-9a.3, old: 鴻漸于陸。, new: 鴻漸于陸，, reason: Conventional punctuation.}
- {segment: 053-9a.6, old: 凶。利禦寇。, new: 凶，利禦寇。, reason: Conventional punctuation.}
- {segment: 053-10a.4, old: 離群醜也，, new: 離群醜也。, reason: Conventional punctuation.}
- {segment: 053-10a.6, old: 失其道也，, new: 失其道也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: '''In (the', new: In (the, reason: Transcription error.}
paragraphs:
- first: 053-2a.2
  last: 053-2a.3
  opening: 漸女歸吉利貞
  translation: '4'
- first: 053-3a.2
  last: 053-3a.12
  opening: 彖曰漸之進也
  kind: commentary
  translation: '7'
- first: 053-4a.2
  last: 053-4a.5
  opening: 象曰山上有木
  kind: commentary
  translation: '10'
- first: 053-5a.2
  last: 053-5a.5
  opening: 初六鴻漸于干
  translation: '13'
- first: 053-6a.2
  last: 053-6a.8
  opening: 象曰小子之厲
  kind: commentary
  translation: '16'
- first: 053-7a.2
  last: 053-7a.5
  opening: 六二鴻漸于磐
  translation: '19'
- first: 053-8a.2
  last: 053-8a.4
  opening: 象曰飲食衎衎
  kind: commentary
  translation: '22'
- first: 053-9a.2
  last: 053-9a.6
  opening: 九三鴻漸于陸
  translation: '25'
- first: 053-10a.2
  last: 053-10a.8
  opening: 象曰夫征不復
  kind: commentary
  translation: '28'
- first: 053-11a.2
  last: 053-11a.5
  opening: 六四鴻漸于木
  translation: '31'
- first: 053-12a.2
  last: 053-12a.4
  opening: 象曰或得其桷
  kind: commentary
  translation: '34'
- first: 053-13a.2
  last: 053-13a.6
  opening: 九五鴻漸于陵
  translation: '37'
- first: 053-14a.2
  last: 053-14a.4
  opening: 象曰終莫之勝
  kind: commentary
  translation: '40'
- first: 053-15a.2
  last: 053-15a.5
  opening: 上九鴻漸于陸
  translation: '43'
- first: 053-16a.2
  last: 053-16a.4
  opening: 象曰其羽可用
  kind: commentary
  translation: '46'
