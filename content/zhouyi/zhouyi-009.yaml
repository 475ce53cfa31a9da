section: zhouyi-shang-jing
title:
  zh: 小畜
aliases:
- 小畜卦
hexagram: '111011'
translationSource: corpus/yijing/yijing009.txt
corrections:
- {segment: 009-2a.2, old: 小畜亨。, new: 小畜：亨。, reason: Conventional punctuation.}
- {segment: 009-3a.11, old: 尚往也，, new: 尚往也。, reason: Conventional punctuation.}
- {segment: 009-9a.3, old: 輿說輻。, new: 輿說輻，, reason: Conventional punctuation.}
- {segment: 009-11a.3, old: 有孚血去惕出，, new: 有孚，血去惕出，, reason: Conventional punctuation.}
translationCorrections:
- {line: 10, old: Xiao Xu The, new: Xiao Xu. The, reason: Transcription error.}
paragraphs:
- first: 009-2a.2
  last: 009-2a.4
  opening: 小畜亨密雲不
  translation: '4'
- first: 009-3a.2
  last: 009-3a.13
  opening: 彖曰小畜柔得
  kind: commentary
  translation: '7'
- first: 009-4a.2
  last: 009-4a.5
  opening: 象曰風行天上
  kind: commentary
  translation: '10'
- first: 009-5a.2
  last: 009-5a.5
  opening: 初九復自道何
  translation: '13'
- first: 009-6a.2
  last: 009-6a.6
  opening: 象曰復自道其
  kind: commentary
  translation: '16'
- first: 009-7a.2
  last: 009-7a.4
  opening: 九二牽復吉
  translation: '19'
- first: 009-8a.2
  last: 009-8a.5
  opening: 象曰牽復在中
  kind: commentary
  translation: '22'
- first: 009-9a.2
  last: 009-9a.4
  opening: 九三輿說輻夫
  translation: '25'
- first: 009-10a.2
  last: 009-10a.4
  opening: 象曰夫妻反目
  kind: commentary
  translation: '28'
- first: 009-11a.2
  last: 009-11a.4
  opening: 六四有孚血去
  translation: '31'
- first: 009-12a.2
  last: 009-12a.4
  opening: 象曰有孚惕出
  kind: commentary
  translation: '34'
- first: 009-13a.2
  last: 009-13a.4
  opening: 九五有孚攣如
  translation: '37'
- first: 009-14a.2
  last: 009-14a.4
  opening: 象曰有孚攣如
  kind: commentary
  translation: '40'
- first: 009-15a.2
  last: 009-15a.7
  opening: 上九既雨既處
  translation: '43'
- first: 009-16a.2
  last: 009-16a.9
  opening: 象曰既雨既處
  kind: commentary
  translation: '46'
