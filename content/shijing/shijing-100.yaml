section: shijing-qi-feng
title:
  zh: 東方未明
translationSource: corpus/shijing/shijing101.txt
paragraphs:
- first: 008-26a.2
  last: 008-26a.5
  opening: 東方未明
  lines:
  - {last: 008-26a.3, translation: 7-8}
  - {last: 008-26a.5, translation: 9-10}
- first: 008-27a.2
  last: 008-27a.5
  opening: 東方未晞
  lines:
  - {last: 008-27a.3, translation: 14-15}
  - {last: 008-27a.5, translation: 16-17}
- first: 008-28a.2
  last: 008-28a.5
  opening: 折柳樊圃
  lines:
  - {last: 008-28a.3, translation: 21-22}
  - {last: 008-28a.5, translation: 23-24}
