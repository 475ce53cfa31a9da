section: zhouyi-shang-jing
title:
  zh: 訟
aliases:
- 訟卦
hexagram: '010111'
translationSource: corpus/yijing/yijing006.txt
corrections:
- {segment: 006-2a.2, old: 訟有孚窒，, new: 訟：有孚，窒, reason: Conventional punctuation.}
- {segment: 006-2a.5, old: 利見大人。, new: 利見大人，, reason: Conventional punctuation.}
- {segment: 006-3a.8, old: 窒，惕，, new: 窒惕，, reason: Conventional punctuation.}
- {segment: 006-7a.4, old: 歸而逋其邑，, new: 歸而逋，其邑, reason: Conventional punctuation.}
- {segment: 006-7a.5, old: 人三百戶无眚。, new: 人三百戶，无眚。, reason: Conventional punctuation.}
- {segment: 006-9a.6, old: 或從王事无成。, new: 或從王事，无成。, reason: Conventional punctuation.}
- {segment: 006-11a.5, old: 渝。安貞吉。, new: 渝，安貞吉。, reason: Conventional punctuation.}
- {segment: 006-12a.5, old: 安貞, new: 安貞，, reason: Conventional punctuation.}
- {segment: 006-13a.3, old: 訟元吉。, new: 訟，元吉。, reason: Conventional punctuation.}
- {segment: 006-15a.3, old: 或錫之鞶，, new: 或錫之鞶, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: trigram).'If, new: trigram). 'If, reason: Transcription error.}
- {line: 28, old: will have good fortune, new: will have good fortune., reason: Missing period.}
- {line: 37, old: S. The, new: The, reason: Transcription error.}
- {line: 40, old: 'and ''with great fortune: -', new: 'and with great fortune:'' -', reason: Transcription error.}
- {line: 46, old: still be is, new: still he is, reason: Transcription error.}
paragraphs:
- first: 006-2a.2
  last: 006-2a.6
  opening: 訟有孚窒惕中
  translation: '4'
- first: 006-3a.2
  last: 006-3a.16
  opening: 彖曰訟上剛下
  kind: commentary
  translation: '7'
- first: 006-4a.2
  last: 006-4a.5
  opening: 象曰天與水違
  kind: commentary
  translation: '10'
- first: 006-5a.2
  last: 006-5a.5
  opening: 初六不永所事
  translation: '13'
- first: 006-6a.2
  last: 006-6a.7
  opening: 象曰不永所事
  kind: commentary
  translation: '16'
- first: 006-7a.2
  last: 006-7a.5
  opening: 九二不克訟歸
  translation: '19'
- first: 006-8a.2
  last: 006-8a.7
  opening: 象曰不克訟歸
  kind: commentary
  translation: '22'
- first: 006-9a.2
  last: 006-9a.6
  opening: 六三食舊德貞
  translation: '25'
- first: 006-10a.2
  last: 006-10a.6
  opening: 象曰食舊德從
  kind: commentary
  translation: '28'
- first: 006-11a.2
  last: 006-11a.5
  opening: 九四不克訟復
  translation: '31'
- first: 006-12a.2
  last: 006-12a.6
  opening: 象曰復即命渝
  kind: commentary
  translation: '34'
- first: 006-13a.2
  last: 006-13a.3
  opening: 九五訟元吉
  translation: '37'
- first: 006-14a.2
  last: 006-14a.4
  opening: 象曰訟元吉以
  kind: commentary
  translation: '40'
- first: 006-15a.2
  last: 006-15a.4
  opening: 上九或錫之鞶
  translation: '43'
- first: 006-16a.2
  last: 006-16a.4
  opening: 象曰以訟受服
  kind: commentary
  translation: '46'
