section: zhouyi-shang-jing
title:
  zh: 頤
aliases:
- 頤卦
hexagram: '100001'
translationSource: corpus/yijing/yijing027.txt
corrections:
- {segment: 027-2a.2, old: 頤貞吉。, new: 頤：貞吉。, reason: Conventional punctuation.}
- {segment: 027-3a.7, old: 觀其所養也，, new: 觀其所養也。, reason: Conventional punctuation.}
- {segment: 027-7a.4, old: 拂經于丘，, new: 拂經，于丘, reason: Conventional punctuation.}
- {segment: 027-9a.3, old: 拂頤貞，, new: 拂頤，貞, reason: Conventional punctuation.}
- {segment: 027-9a.4, old: 凶，十年勿用，, new: 凶。十年勿用，, reason: Conventional punctuation.}
- {segment: 027-13a.4, old: 居貞，, new: 居貞, reason: Conventional punctuation.}
- {segment: 027-15a.4, old: 厲，吉。, new: 厲吉，, reason: Conventional punctuation.}
paragraphs:
- first: 027-2a.2
  last: 027-2a.4
  opening: 頤貞吉觀頤自
  translation: '4'
- first: 027-3a.2
  last: 027-3a.12
  opening: 彖曰頤貞吉養
  kind: commentary
  translation: '7'
- first: 027-4a.2
  last: 027-4a.6
  opening: 象曰山下有雷
  kind: commentary
  translation: '10'
- first: 027-5a.2
  last: 027-5a.5
  opening: 初九舍爾靈龜
  translation: '13'
- first: 027-6a.2
  last: 027-6a.4
  opening: 象曰觀我朵頤
  kind: commentary
  translation: '16'
- first: 027-7a.2
  last: 027-7a.5
  opening: 六二顛頤拂經
  translation: '19'
- first: 027-8a.2
  last: 027-8a.4
  opening: 象曰六二征凶
  kind: commentary
  translation: '22'
- first: 027-9a.2
  last: 027-9a.5
  opening: 六三拂頤貞凶
  translation: '25'
- first: 027-10a.2
  last: 027-10a.4
  opening: 象曰十年勿用
  kind: commentary
  translation: '28'
- first: 027-11a.2
  last: 027-11a.6
  opening: 六四顛頤吉虎
  translation: '31'
- first: 027-12a.2
  last: 027-12a.6
  opening: 象曰顛頤之吉
  kind: commentary
  translation: '34'
- first: 027-13a.2
  last: 027-13a.5
  opening: 六五拂經居貞
  translation: '37'
- first: 027-14a.2
  last: 027-14a.6
  opening: 象曰居貞之吉
  kind: commentary
  translation: '40'
- first: 027-15a.2
  last: 027-15a.5
  opening: 上九由頤厲吉
  translation: '43'
- first: 027-16a.2
  last: 027-16a.4
  opening: 象曰由頤厲吉
  kind: commentary
  translation: '46'
