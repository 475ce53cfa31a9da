section: shijing-chen-feng
title:
  zh: 宛丘
translationSource: corpus/shijing/shijing137.txt
paragraphs:
- first: 012-3a.2
  last: 012-4a.1
  opening: 子之湯兮
  lines:
  - {last: 012-3a.3, translation: 7-8}
  - {last: 012-4a.1, translation: 9-10}
- first: 012-4a.2
  last: 012-4a.5
  opening: 坎其擊鼓
  lines:
  - {last: 012-4a.3, translation: 14-15}
  - {last: 012-4a.5, translation: 16-17}
- first: 012-5a.2
  last: 012-5a.5
  opening: 坎其擊缶
  lines:
  - {last: 012-5a.3, translation: 21-22}
  - {last: 012-5a.5, translation: 23-24}
