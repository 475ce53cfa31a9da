section: shijing-shao-nan
title:
  zh: 行露
translationSource: corpus/shijing/shijing018.txt
paragraphs:
- first: 002-33a.1
  last: 002-34a.1
  opening: 厭浥行露
  lines:
  - {last: 002-33a.1, translation: '6'}
  - {last: 002-34a.1, translation: 7-8}
- first: 002-34a.2
  last: 002-35a.1
  opening: 誰謂雀無
  lines:
  - {last: 002-34a.3, translation: 12-13}
  - {last: 002-34a.5, translation: 14-15}
  - {last: 002-35a.1, translation: 16-17}
- first: 002-35a.2
  last: 002-36a.1
  opening: 誰謂鼠無
  lines:
  - {last: 002-35a.3, translation: 21-22}
  - {last: 002-35a.5, translation: 23-24}
  - {last: 002-36a.1, translation: 25-26}
