section: shijing-zhou-nan
title:
  zh: 桃夭
translationSource: corpus/shijing/shijing007.txt
paragraphs:
- first: 001-34a.1
  last: 001-34a.4
  opening: 桃之夭夭
  lines:
  - {last: 001-34a.2, translation: 7-8}
  - {last: 001-34a.4, translation: 9-10}
- first: 001-35a.2
  last: 001-35a.5
  opening: 桃之夭夭
  lines:
  - {last: 001-35a.3, translation: 14-15}
  - {last: 001-35a.5, translation: 16-17}
- first: 001-36a.2
  last: 001-36a.5
  opening: 桃之夭夭
  lines:
  - {last: 001-36a.3, translation: 21-22}
  - {last: 001-36a.5, translation: 23-24}
