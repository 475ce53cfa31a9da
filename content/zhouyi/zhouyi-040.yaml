section: zhouyi-xia-jing
title:
  zh: 解
aliases:
- 解卦
hexagram: '010100'
translationSource: corpus/yijing/yijing040.txt
corrections:
- {segment: 040-2a.2, old: 解利西南。, new: 解：利西南。, reason: Conventional punctuation.}
- {segment: 040-3a.9, old: 往得眾也，, new: 往得眾也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 37, old: will he good, new: will be good, reason: Transcription error.}
paragraphs:
- first: 040-2a.2
  last: 040-2a.6
  opening: 解利西南无所
  translation: '4'
- first: 040-3a.2
  last: 040-3a.16
  opening: 彖曰解險以動
  kind: commentary
  translation: '7'
- first: 040-4a.2
  last: 040-4a.5
  opening: 象曰雷雨作解
  kind: commentary
  translation: '10'
- first: 040-5a.2
  last: 040-5a.3
  opening: 初六无咎
  translation: '13'
- first: 040-6a.2
  last: 040-6a.6
  opening: 象曰剛柔之際
  kind: commentary
  translation: '16'
- first: 040-7a.2
  last: 040-7a.5
  opening: 九二田獲三狐
  translation: '19'
- first: 040-8a.2
  last: 040-8a.5
  opening: 象曰九二貞吉
  kind: commentary
  translation: '22'
- first: 040-9a.2
  last: 040-9a.5
  opening: 六三負且乘致
  translation: '25'
- first: 040-10a.2
  last: 040-10a.6
  opening: 象曰負且乘亦
  kind: commentary
  translation: '28'
- first: 040-11a.2
  last: 040-11a.4
  opening: 九四解而拇朋
  translation: '31'
- first: 040-12a.2
  last: 040-12a.4
  opening: 象曰解而拇未
  kind: commentary
  translation: '34'
- first: 040-13a.2
  last: 040-13a.4
  opening: 六五君子維有
  translation: '37'
- first: 040-14a.2
  last: 040-14a.5
  opening: 象曰君子有解
  kind: commentary
  translation: '40'
- first: 040-15a.2
  last: 040-15a.5
  opening: 上六公用射隼
  translation: '43'
- first: 040-16a.2
  last: 040-16a.4
  opening: 象曰公用射隼
  kind: commentary
  translation: '46'
