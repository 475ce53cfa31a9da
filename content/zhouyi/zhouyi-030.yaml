section: zhouyi-shang-jing
title:
  zh: 離
aliases:
- 離卦
hexagram: '101101'
translationSource: corpus/yijing/yijing030.txt
corrections:
- {segment: 030-2a.2, old: 離利貞。, new: 離：利貞，, reason: Conventional punctuation.}
- {segment: 030-2a.3, old: 亨。畜牝牛吉。, new: 亨，畜牝牛吉。, reason: Conventional punctuation.}
- {segment: 030-4a.3, old: 明兩，, new: 明兩, reason: Conventional punctuation.}
- {segment: 030-4a.4, old: 作離。, new: 作，離。, reason: Conventional punctuation.}
- {segment: 030-5a.3, old: 履錯然敬之，, new: 履錯然，敬之，, reason: Conventional punctuation.}
- {segment: 030-11a.3, old: 突如，, new: 突如, reason: Conventional punctuation.}
translationCorrections:
- {line: 40, old: 'SIX, divided)', new: 'SIX, (divided)', reason: Transcription error.}
paragraphs:
- first: 030-2a.2
  last: 030-2a.3
  opening: 離利貞亨畜牝
  translation: '4'
- first: 030-3a.2
  last: 030-3a.14
  opening: 彖曰離麗也日
  kind: commentary
  translation: '7'
- first: 030-4a.2
  last: 030-4a.5
  opening: 象曰明兩作離
  kind: commentary
  translation: '10'
- first: 030-5a.2
  last: 030-5a.4
  opening: 初九履錯然敬
  translation: '13'
- first: 030-6a.2
  last: 030-6a.6
  opening: 象曰履錯之敬
  kind: commentary
  translation: '16'
- first: 030-7a.2
  last: 030-7a.4
  opening: 六二黃離元吉
  translation: '19'
- first: 030-8a.2
  last: 030-8a.4
  opening: 象曰黃離元吉
  kind: commentary
  translation: '22'
- first: 030-9a.2
  last: 030-9a.6
  opening: 九三日昃之離
  translation: '25'
- first: 030-10a.2
  last: 030-10a.4
  opening: 象曰日昃之離
  kind: commentary
  translation: '28'
- first: 030-11a.2
  last: 030-11a.7
  opening: 九四突如其來
  translation: '31'
- first: 030-12a.2
  last: 030-12a.4
  opening: 象曰突如其來
  kind: commentary
  translation: '34'
- first: 030-13a.2
  last: 030-13a.5
  opening: 六五出涕沱若
  translation: '37'
- first: 030-14a.2
  last: 030-14a.6
  opening: 象曰六五之吉
  kind: commentary
  translation: '40'
- first: 030-15a.2
  last: 030-15a.6
  opening: 上九王用出征
  translation: '43'
- first: 030-16a.2
  last: 030-16a.4
  opening: 象曰王用出征
  kind: commentary
  translation: '46'
