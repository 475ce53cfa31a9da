section: shijing-qi-feng
title:
  zh: 南山
translationSource: corpus/shijing/shijing102.txt
corrections:
- {segment: 008-33a.6, old: 止。, new: 止，, reason: Verse punctuation.}
paragraphs:
- first: 008-32a.2
  last: 008-33a.1
  opening: 南山崔崔
  lines:
  - {last: 008-32a.3, translation: 7-8}
  - {last: 008-32a.5, translation: 9-10}
  - {last: 008-33a.1, translation: 11-12}
- first: 008-33a.2
  last: 008-34a.1
  opening: 葛屨五兩
  lines:
  - {last: 008-33a.3, translation: 16-17}
  - {last: 008-33a.5, translation: 18-19}
  - {last: 008-34a.1, translation: 20-21}
- first: 008-34a.2
  last: 008-35a.1
  opening: 蓺麻如之
  lines:
  - {last: 008-34a.3, translation: 25-26}
  - {last: 008-34a.5, translation: 27-28}
  - {last: 008-35a.1, translation: 29-30}
- first: 008-35a.2
  last: 008-36a.1
  opening: 析薪如之
  lines:
  - {last: 008-35a.3, translation: 34-35}
  - {last: 008-35a.5, translation: 36-37}
  - {last: 008-36a.1, translation: 38-39}
