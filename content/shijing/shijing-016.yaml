section: shijing-shao-nan
title:
  zh: 甘棠
translationSource: corpus/shijing/shijing017.txt
paragraphs:
- first: 002-27a.2
  last: 002-28a.1
  opening: 蔽芾甘棠
  lines:
  - {last: 002-27a.3, translation: 6-7}
  - {last: 002-28a.1, translation: '8'}
- first: 002-28a.2
  last: 002-29a.1
  opening: 蔽芾甘棠
  lines:
  - {last: 002-28a.3, translation: 12-13}
  - {last: 002-29a.1, translation: '14'}
- first: 002-29a.2
  last: 002-29a.4
  opening: 蔽芾甘棠
  lines:
  - {last: 002-29a.3, translation: 18-19}
  - {last: 002-29a.4, translation: '20'}
