section: shijing-yong-feng
title:
  zh: 鶉之奔奔
translationSource: corpus/shijing/shijing050.txt
paragraphs:
- first: 004-26a.2
  last: 004-27a.1
  opening: 鶉之奔奔
  lines:
  - {last: 004-26a.3, translation: 7-8}
  - {last: 004-27a.1, translation: 9-10}
- first: 004-27a.2
  last: 004-28a.1
  opening: 鵲之彊彊
  lines:
  - {last: 004-27a.3, translation: 14-15}
  - {last: 004-28a.1, translation: 16-17}
