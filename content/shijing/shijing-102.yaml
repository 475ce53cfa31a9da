section: shijing-qi-feng
title:
  zh: 甫田
translationSource: corpus/shijing/shijing103.txt
corrections:
- {segment: 008-41a.3, old: 卝, new: 丱, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
- first: 008-39a.2
  last: 008-39a.5
  opening: 無田甫田
  lines:
  - {last: 008-39a.3, translation: 6-7}
  - {last: 008-39a.5, translation: 8-9}
- first: 008-40a.2
  last: 008-40a.5
  opening: 無田甫田
  lines:
  - {last: 008-40a.3, translation: 13-14}
  - {last: 008-40a.5, translation: 15-16}
- first: 008-41a.2
  last: 008-42a.1
  opening: 婉兮孌兮
  lines:
  - {last: 008-41a.3, translation: 20-21}
  - {last: 008-42a.1, translation: 22-23}
