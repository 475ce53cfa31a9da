section: zhouyi-shang-jing
title:
  zh: 屯
aliases:
- 屯卦
hexagram: '100010'
translationSource: corpus/yijing/yijing003.txt
corrections:
- {segment: 003-2a.2, old: 屯元亨，, new: 屯：元亨，, reason: Conventional punctuation.}
- {segment: 003-2a.4, old: 勿用有攸往。, new: 勿用有攸往，, reason: Conventional punctuation.}
- {segment: 003-5a.3, old: 磐桓。, new: 磐桓，, reason: Conventional punctuation.}
- {segment: 003-5a.4, old: 利居貞。, new: 利居貞，, reason: Conventional punctuation.}
- {segment: 003-7a.5, old: 匪寇，, new: 匪寇, reason: Conventional punctuation.}
- {segment: 003-7a.6, old: 婚媾。, new: 婚媾，, reason: Conventional punctuation.}
- {segment: 003-8a.4, old: 乘剛也，, new: 乘剛也。, reason: Conventional punctuation.}
- {segment: 003-9a.5, old: 君子幾不如舍，, new: 君子幾，不如舍，, reason: Conventional punctuation.}
- {segment: 003-10a.3, old: 即鹿无虞, new: 即鹿无虞，, reason: Conventional punctuation.}
- {segment: 003-10a.7, old: 往吝, new: 往吝，, reason: Conventional punctuation.}
translationCorrections:
- {line: 21, old: 'from, its', new: from its, reason: Transcription error.}
- {line: 21, old: second six, new: second SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 003-2a.2
  last: 003-2a.5
  opening: 屯元亨利貞勿
  translation: '3'
- first: 003-3a.2
  last: 003-3a.12
  opening: 彖曰屯剛柔始
  kind: commentary
  translation: '6'
- first: 003-4a.2
  last: 003-4a.4
  opening: 象曰雲雷屯君
  kind: commentary
  translation: '9'
- first: 003-5a.2
  last: 003-5a.5
  opening: 初九磐桓利居
  translation: '12'
- first: 003-6a.2
  last: 003-6a.7
  opening: 象曰雖磐桓志
  kind: commentary
  translation: '15'
- first: 003-7a.2
  last: 003-7a.8
  opening: 六二屯如邅如
  translation: '18'
- first: 003-8a.2
  last: 003-8a.6
  opening: 象曰六二之難
  kind: commentary
  translation: '21'
- first: 003-9a.2
  last: 003-9a.6
  opening: 六三即鹿无虞
  translation: '24'
- first: 003-10a.2
  last: 003-10a.8
  opening: 象曰即鹿无虞
  kind: commentary
  translation: '27'
- first: 003-11a.2
  last: 003-11a.6
  opening: 六四乘馬班如
  translation: '30'
- first: 003-12a.2
  last: 003-12a.6
  opening: 象曰求而往明
  kind: commentary
  translation: '33'
- first: 003-13a.2
  last: 003-13a.5
  opening: 九五屯其膏小
  translation: '36'
- first: 003-14a.2
  last: 003-14a.4
  opening: 象曰屯其膏施
  kind: commentary
  translation: '39'
- first: 003-15a.2
  last: 003-15a.4
  opening: 上六乘馬班如
  translation: '42'
- first: 003-16a.2
  last: 003-16a.4
  opening: 象曰泣血漣如
  kind: commentary
  translation: '45'
