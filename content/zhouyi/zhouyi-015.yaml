section: zhouyi-shang-jing
title:
  zh: 謙
aliases:
- 謙卦
hexagram: '001000'
translationSource: corpus/yijing/yijing015.txt
corrections:
- {segment: 015-2a.2, old: 謙亨。, new: 謙：亨，, reason: Conventional punctuation.}
- {segment: 015-15a.4, old: 利用行師征邑國。, new: 利用行師，征邑國。, reason: Conventional punctuation.}
translationCorrections:
- {line: 22, old: 'recognised, is', new: 'recognised,'' is', reason: Transcription error.}
- {line: 34, old: 'more:''(', new: 'more:'' - (', reason: Missing dash.}
- {line: 46, old: attained. He, new: attained. 'He, reason: Transcription error.}
paragraphs:
- first: 015-2a.2
  last: 015-2a.3
  opening: 謙亨君子有終
  translation: '4'
- first: 015-3a.2
  last: 015-3a.17
  opening: 彖曰謙亨天道
  kind: commentary
  translation: '7'
- first: 015-4a.2
  last: 015-4a.6
  opening: 象曰地中有山
  kind: commentary
  translation: '10'
- first: 015-5a.2
  last: 015-5a.5
  opening: 初六謙謙君子
  translation: '13'
- first: 015-6a.2
  last: 015-6a.4
  opening: 象曰謙謙君子
  kind: commentary
  translation: '16'
- first: 015-7a.2
  last: 015-7a.4
  opening: 六二鳴謙貞吉
  translation: '19'
- first: 015-8a.2
  last: 015-8a.4
  opening: 象曰鳴謙貞吉
  kind: commentary
  translation: '22'
- first: 015-9a.2
  last: 015-9a.5
  opening: 九三勞謙君子
  translation: '25'
- first: 015-10a.2
  last: 015-10a.4
  opening: 象曰勞謙君子
  kind: commentary
  translation: '28'
- first: 015-11a.2
  last: 015-11a.4
  opening: 六四无不利撝
  translation: '31'
- first: 015-12a.2
  last: 015-12a.5
  opening: 象曰无不利撝
  kind: commentary
  translation: '34'
- first: 015-13a.2
  last: 015-13a.5
  opening: 六五不富以其
  translation: '37'
- first: 015-14a.2
  last: 015-14a.4
  opening: 象曰利用侵伐
  kind: commentary
  translation: '40'
- first: 015-15a.2
  last: 015-15a.4
  opening: 上六鳴謙利用
  translation: '43'
- first: 015-16a.2
  last: 015-16a.7
  opening: 象曰鳴謙志未
  kind: commentary
  translation: '46'
