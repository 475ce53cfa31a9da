section: shijing-chen-feng
title:
  zh: 東門之枌
translationSource: corpus/shijing/shijing138.txt
corrections:
- {segment: 012-11a.3, old: 邁？, new: 邁。, reason: Verse punctuation.}
paragraphs:
- first: 012-9a.2
  last: 012-9a.5
  opening: 東門之枌
  lines:
  - {last: 012-9a.3, translation: 7-8}
  - {last: 012-9a.5, translation: 9-10}
- first: 012-10a.2
  last: 012-10a.5
  opening: 穀旦于差
  lines:
  - {last: 012-10a.3, translation: 14-15}
  - {last: 012-10a.5, translation: 16-17}
- first: 012-11a.2
  last: 012-11a.5
  opening: 穀旦于逝
  lines:
  - {last: 012-11a.3, translation: 21-22}
  - {last: 012-11a.5, translation: 23-24}
