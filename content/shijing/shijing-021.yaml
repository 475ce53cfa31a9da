section: shijing-shao-nan
title:
  zh: 小星
translationSource: corpus/shijing/shijing022.txt
paragraphs:
- first: 002-57a.2
  last: 002-58a.1
  opening: 嘒彼小星
  lines:
  - {last: 002-57a.3, translation: 7-8}
  - {last: 002-57a.5, translation: 9-10}
  - {last: 002-58a.1, translation: '11'}
- first: 002-58a.2
  last: 002-59a.1
  opening: 嘒彼小星
  lines:
  - {last: 002-58a.3, translation: 15-16}
  - {last: 002-58a.5, translation: 17-18}
  - {last: 002-59a.1, translation: '19'}
