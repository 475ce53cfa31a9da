section: shijing-zheng-feng
title:
  zh: 丰
translationSource: corpus/shijing/shijing089.txt
corrections:
- {segment: 007-77a.2, old: 衣綿, new: 衣錦, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
- first: 007-75a.2
  last: 007-76a.1
  opening: 子之丰兮
  lines:
  - {last: 007-76a.1, translation: 7-9}
- first: 007-76a.2
  last: 007-77a.1
  opening: 子之昌兮
  lines:
  - {last: 007-77a.1, translation: 13-15}
- first: 007-77a.2
  last: 007-78a.1
  opening: 衣錦褧衣
  lines:
  - {last: 007-77a.3, translation: 19-20}
  - {last: 007-78a.1, translation: 21-22}
- first: 007-78a.2
  last: 007-79a.1
  opening: 裳錦褧裳
  lines:
  - {last: 007-78a.3, translation: 26-27}
  - {last: 007-79a.1, translation: 28-29}
