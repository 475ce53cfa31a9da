section: zhouyi-xia-jing
title:
  zh: 鼎
aliases:
- 鼎卦
hexagram: '011101'
translationSource: corpus/yijing/yijing050.txt
corrections:
- {segment: 050-2a.2, old: 鼎元吉，, new: 鼎：元吉，, reason: Conventional punctuation.}
- {segment: 050-3a.3, old: 鼎象也，, new: 鼎，象也。, reason: Conventional punctuation.}
- {segment: 050-6a.4, old: 未悖也，, new: 未悖也。, reason: Conventional punctuation.}
- {segment: 050-8a.4, old: 慎所之也，, new: 慎所之也。, reason: Conventional punctuation.}
- {segment: 050-9a.6, old: 方雨，, new: 方雨, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: We have the symbol of), new: (We have the symbol of), reason: Transcription error.}
- {line: 31, old: Its Subject, new: Its subject, reason: Transcription error.}
- {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 050-2a.2
  last: 050-2a.3
  opening: 鼎元吉亨
  translation: '4'
- first: 050-3a.2
  last: 050-3a.12
  opening: 彖曰鼎象也以
  kind: commentary
  translation: '7'
- first: 050-4a.2
  last: 050-4a.5
  opening: 象曰木上有火
  kind: commentary
  translation: '10'
- first: 050-5a.2
  last: 050-5a.6
  opening: 初六鼎顛趾利
  translation: '13'
- first: 050-6a.2
  last: 050-6a.6
  opening: 象曰鼎顛趾未
  kind: commentary
  translation: '16'
- first: 050-7a.2
  last: 050-7a.6
  opening: 九二鼎有實我
  translation: '19'
- first: 050-8a.2
  last: 050-8a.6
  opening: 象曰鼎有實慎
  kind: commentary
  translation: '22'
- first: 050-9a.2
  last: 050-9a.8
  opening: 九三鼎耳革其
  translation: '25'
- first: 050-10a.2
  last: 050-10a.4
  opening: 象曰鼎耳革失
  kind: commentary
  translation: '28'
- first: 050-11a.2
  last: 050-11a.6
  opening: 九四鼎折足覆
  translation: '31'
- first: 050-12a.2
  last: 050-12a.4
  opening: 象曰覆公餗信
  kind: commentary
  translation: '34'
- first: 050-13a.2
  last: 050-13a.4
  opening: 六五鼎黃耳金
  translation: '37'
- first: 050-14a.2
  last: 050-14a.4
  opening: 象曰鼎黃耳中
  kind: commentary
  translation: '40'
- first: 050-15a.2
  last: 050-15a.5
  opening: 上九鼎玉鉉大
  translation: '43'
- first: 050-16a.2
  last: 050-16a.6
  opening: 象曰玉鉉在上
  kind: commentary
  translation: '46'
