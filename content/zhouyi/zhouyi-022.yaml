section: zhouyi-shang-jing
title:
  zh: 賁
aliases:
- 賁卦
hexagram: '101001'
translationSource: corpus/yijing/yijing022.txt
corrections:
- {segment: 022-2a.2, old: 賁亨。, new: 賁：亨，, reason: Conventional punctuation.}
- {segment: 022-3a.12, old: 天文也。, new: 天文也；, reason: Conventional punctuation.}
- {segment: 022-3a.15, old: 觀乎天文以察時變，, new: 觀乎天文，以察時變；, reason: Conventional punctuation.}
- {segment: 022-3a.16, old: 觀乎人文以化成天下。, new: 觀乎人文，以化成天下。, reason: Conventional punctuation.}
- {segment: 022-11a.5, old: 匪寇，, new: 匪寇, reason: Conventional punctuation.}
- {segment: 022-12a.4, old: 當位疑也，, new: 當位疑也。, reason: Conventional punctuation.}
- {segment: 022-13a.5, old: 吝終吉。, new: 吝，終吉。, reason: Conventional punctuation.}
retained:
- {segment: 022-3a.11, text: 剛柔交錯, reason: 'Absent from sbck-zhouyi, but the Wang Bi commentary implies it and modern editions supply it.'}
translationCorrections:
- {line: 34, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
- {line: 40, old: (divided); aff, new: '(divided),'' aff', reason: Transcription error.}
- {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
- first: 022-2a.2
  last: 022-2a.3
  opening: 賁亨小利有攸
  translation: '4'
- first: 022-3a.2
  last: 022-3a.16
  opening: 彖曰賁亨柔來
  kind: commentary
  translation: '7'
- first: 022-4a.2
  last: 022-4a.6
  opening: 象曰山下有火
  kind: commentary
  translation: '10'
- first: 022-5a.2
  last: 022-5a.4
  opening: 初九賁其趾舍
  translation: '13'
- first: 022-6a.2
  last: 022-6a.4
  opening: 象曰舍車而徒
  kind: commentary
  translation: '16'
- first: 022-7a.2
  last: 022-7a.3
  opening: 六二賁其須
  translation: '19'
- first: 022-8a.2
  last: 022-8a.4
  opening: 象曰賁其須與
  kind: commentary
  translation: '22'
- first: 022-9a.2
  last: 022-9a.4
  opening: 九三賁如濡如
  translation: '25'
- first: 022-10a.2
  last: 022-10a.6
  opening: 象曰永貞之吉
  kind: commentary
  translation: '28'
- first: 022-11a.2
  last: 022-11a.6
  opening: 六四賁如皤如
  translation: '31'
- first: 022-12a.2
  last: 022-12a.6
  opening: 象曰六四當位
  kind: commentary
  translation: '34'
- first: 022-13a.2
  last: 022-13a.5
  opening: 六五賁于丘園
  translation: '37'
- first: 022-14a.2
  last: 022-14a.6
  opening: 象曰六五之吉
  kind: commentary
  translation: '40'
- first: 022-15a.2
  last: 022-15a.4
  opening: 上九白賁无咎
  translation: '43'
- first: 022-16a.2
  last: 022-16a.4
  opening: 象曰白賁无咎
  kind: commentary
  translation: '46'
