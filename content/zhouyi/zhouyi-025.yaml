section: zhouyi-shang-jing
title:
  zh: 无妄
aliases:
- 无妄卦
- 無妄
hexagram: '100111'
translationSource: corpus/yijing/yijing025.txt
corrections:
- {segment: 025-2a.2, old: 无妄元亨，, new: 无妄：元亨，, reason: Conventional punctuation.}
- {segment: 025-3a.13, old: 无妄之往何之矣？, new: 无妄之往，何之矣？, reason: Conventional punctuation.}
- {segment: 025-4a.5, old: 先王以茂對時育萬物。, new: 先王以茂對時，育萬物。, reason: Conventional punctuation.}
- {segment: 025-7a.3, old: 不耕穫；, new: 不耕穫，, reason: Conventional punctuation.}
- {segment: 025-7a.4, old: 不菑畬；, new: 不菑畬，, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: correctness; such, new: correctness;' such, reason: Transcription error.}
- {line: 25, old: and. app, new: and app, reason: Transcription error.}
paragraphs:
- first: 025-2a.2
  last: 025-2a.5
  opening: 无妄元亨利貞
  translation: '4'
- first: 025-3a.2
  last: 025-3a.15
  opening: 彖曰无妄剛自
  kind: commentary
  translation: '7'
- first: 025-4a.2
  last: 025-4a.5
  opening: 象曰天下雷行
  kind: commentary
  translation: '10'
- first: 025-5a.2
  last: 025-5a.4
  opening: 初九无妄往吉
  translation: '13'
- first: 025-6a.2
  last: 025-6a.6
  opening: 象曰无妄之往
  kind: commentary
  translation: '16'
- first: 025-7a.2
  last: 025-7a.5
  opening: 六二不耕穫不
  translation: '19'
- first: 025-8a.2
  last: 025-8a.4
  opening: 象曰不耕穫未
  kind: commentary
  translation: '22'
- first: 025-9a.2
  last: 025-9a.6
  opening: 六三无妄之災
  translation: '25'
- first: 025-10a.2
  last: 025-10a.6
  opening: 象曰行人得牛
  kind: commentary
  translation: '28'
- first: 025-11a.2
  last: 025-11a.4
  opening: 九四可貞无咎
  translation: '31'
- first: 025-12a.2
  last: 025-12a.4
  opening: 象曰可貞无咎
  kind: commentary
  translation: '34'
- first: 025-13a.2
  last: 025-13a.4
  opening: 九五无妄之疾
  translation: '37'
- first: 025-14a.2
  last: 025-14a.6
  opening: 象曰无妄之藥
  kind: commentary
  translation: '40'
- first: 025-15a.2
  last: 025-15a.5
  opening: 上九无妄行有
  translation: '43'
- first: 025-16a.2
  last: 025-16a.6
  opening: 象曰无妄之行
  kind: commentary
  translation: '46'
