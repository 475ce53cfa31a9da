section: shijing-wey-feng
title:
  zh: 考槃
translationSource: corpus/shijing/shijing057.txt
paragraphs:
- first: 005-9a.2
  last: 005-10a.1
  opening: 考槃在澗
  lines:
  - {last: 005-9a.3, translation: 7-8}
  - {last: 005-10a.1, translation: 9-10}
- first: 005-10a.2
  last: 005-11a.1
  opening: 考槃在阿
  lines:
  - {last: 005-10a.3, translation: 14-15}
  - {last: 005-11a.1, translation: 16-17}
- first: 005-11a.2
  last: 005-12a.1
  opening: 考槃在陸
  lines:
  - {last: 005-11a.3, translation: 21-22}
  - {last: 005-12a.1, translation: 23-24}
