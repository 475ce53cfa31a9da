section: shijing-chen-feng
title:
  zh: 墓門
translationSource: corpus/shijing/shijing142.txt
paragraphs:
- first: 012-32a.2
  last: 012-33a.1
  opening: 墓門有棘
  lines:
  - {last: 012-32a.3, translation: 7-8}
  - {last: 012-32a.5, translation: 9-10}
  - {last: 012-33a.1, translation: 11-12}
- first: 012-33a.2
  last: 012-33a.7
  opening: 墓門有梅
  lines:
  - {last: 012-33a.3, translation: 16-17}
  - {last: 012-33a.5, translation: 18-19}
  - {last: 012-33a.7, translation: 20-21}
