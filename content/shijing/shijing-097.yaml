section: shijing-qi-feng
title:
  zh: 還
translationSource: corpus/shijing/shijing098.txt
corrections:
- {segment: 008-9a.3, old: 閒, new: 間, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
- first: 008-9a.2
  last: 008-9a.5
  opening: 子之還兮
  lines:
  - {last: 008-9a.3, translation: 7-8}
  - {last: 008-9a.5, translation: 9-10}
- first: 008-10a.2
  last: 008-10a.5
  opening: 子之茂兮
  lines:
  - {last: 008-10a.3, translation: 14-15}
  - {last: 008-10a.5, translation: 16-17}
- first: 008-11a.2
  last: 008-11a.5
  opening: 子之昌兮
  lines:
  - {last: 008-11a.3, translation: 21-22}
  - {last: 008-11a.5, translation: 23-24}
