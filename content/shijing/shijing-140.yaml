section: shijing-chen-feng
title:
  zh: 東門之楊
translationSource: corpus/shijing/shijing141.txt
paragraphs:
- first: 012-27a.2
  last: 012-27a.5
  opening: 東門之楊
  lines:
  - {last: 012-27a.3, translation: 7-8}
  - {last: 012-27a.5, translation: 9-10}
- first: 012-28a.2
  last: 012-28a.5
  opening: 東門之楊
  lines:
  - {last: 012-28a.3, translation: 14-15}
  - {last: 012-28a.5, translation: 16-17}
