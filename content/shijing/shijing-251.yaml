section: shijing-da-ya-sheng-min
title:
  zh: 泂酌
translationSource: corpus/shijing/shijing256.txt
paragraphs:
- first: 024-56a.2
  last: 024-57a.1
  opening: 泂酌彼行
  lines:
  - {last: 024-56a.4, translation: 7-9}
  - {last: 024-57a.1, translation: 10-11}
- first: 024-57a.2
  last: 024-58a.1
  opening: 泂酌彼行
  lines:
  - {last: 024-57a.4, translation: 15-17}
  - {last: 024-58a.1, translation: 18-19}
- first: 024-58a.2
  last: 024-59a.1
  opening: 泂酌彼行
  lines:
  - {last: 024-58a.4, translation: 23-25}
  - {last: 024-59a.1, translation: 26-27}
