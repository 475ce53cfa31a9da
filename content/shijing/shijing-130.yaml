section: shijing-qin-feng
title:
  zh: 終南
translationSource: corpus/shijing/shijing131.txt
corrections:
- {segment: 011-29a.1, old: 不亡, new: 不忘, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 011-28a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
- first: 011-27a.2
  last: 011-28a.1
  opening: 終南何有
  lines:
  - {last: 011-27a.3, translation: 7-8}
  - {last: 011-27a.5, translation: 9-10}
  - {last: 011-28a.1, translation: 11-12}
- first: 011-28a.2
  last: 011-29a.1
  opening: 終南何有
  lines:
  - {last: 011-28a.3, translation: 16-17}
  - {last: 011-28a.5, translation: 18-19}
  - {last: 011-29a.1, translation: 20-21}
