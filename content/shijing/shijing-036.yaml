section: shijing-bei-feng
title:
  zh: 式微
translationSource: corpus/shijing/shijing037.txt
corrections:
- {segment: 003-77a.3, old: 微。, new: 微，, reason: Verse punctuation.}
- {segment: 003-78a.3, old: 微。, new: 微，, reason: Verse punctuation.}
paragraphs:
- first: 003-77a.2
  last: 003-78a.1
  opening: 式微式微
  lines:
  - {last: 003-77a.4, translation: 7-8}
  - {last: 003-78a.1, translation: 9-10}
- first: 003-78a.2
  last: 003-79a.1
  opening: 式微式微
  lines:
  - {last: 003-78a.4, translation: 14-15}
  - {last: 003-79a.1, translation: 16-17}
