section: shijing-zheng-feng
title:
  zh: 清人
translationSource: corpus/shijing/shijing080.txt
paragraphs:
- first: 007-27a.2
  last: 007-28a.1
  opening: 清人在彭
  lines:
  - {last: 007-27a.3, translation: 7-8}
  - {last: 007-28a.1, translation: 9-10}
- first: 007-28a.2
  last: 007-29a.1
  opening: 清人在消
  lines:
  - {last: 007-28a.3, translation: 14-15}
  - {last: 007-29a.1, translation: 16-17}
- first: 007-29a.2
  last: 007-30a.1
  opening: 清人在軸
  lines:
  - {last: 007-29a.3, translation: 21-22}
  - {last: 007-30a.1, translation: 23-24}
