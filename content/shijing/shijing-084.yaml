section: shijing-zheng-feng
title:
  zh: 山有扶蘇
translationSource: corpus/shijing/shijing085.txt
paragraphs:
- first: 007-55a.2
  last: 007-56a.1
  opening: 山有扶蘇
  lines:
  - {last: 007-55a.3, translation: 7-8}
  - {last: 007-56a.1, translation: 9-10}
- first: 007-56a.2
  last: 007-57a.1
  opening: 山有橋松
  lines:
  - {last: 007-56a.3, translation: 14-15}
  - {last: 007-57a.1, translation: 16-17}
