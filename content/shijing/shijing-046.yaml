section: shijing-yong-feng
title:
  zh: 牆有茨
translationSource: corpus/shijing/shijing047.txt
paragraphs:
- first: 004-8a.2
  last: 004-8a.7
  opening: 牆有茨不
  lines:
  - {last: 004-8a.3, translation: 7-8}
  - {last: 004-8a.5, translation: 9-10}
  - {last: 004-8a.7, translation: 11-12}
- first: 004-9a.2
  last: 004-9a.7
  opening: 牆有茨不
  lines:
  - {last: 004-9a.3, translation: 16-17}
  - {last: 004-9a.5, translation: 18-19}
  - {last: 004-9a.7, translation: 20-21}
- first: 004-10a.2
  last: 004-10a.7
  opening: 牆有茨不
  lines:
  - {last: 004-10a.3, translation: 25-26}
  - {last: 004-10a.5, translation: 27-28}
  - {last: 004-10a.7, translation: 29-30}
