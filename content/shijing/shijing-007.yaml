section: shijing-zhou-nan
title:
  zh: 兔罝
translationSource: corpus/shijing/shijing008.txt
paragraphs:
- first: 001-40a.1
  last: 001-40a.4
  opening: 肅肅兔罝
  lines:
  - {last: 001-40a.2, translation: 7-8}
  - {last: 001-40a.4, translation: 9-10}
- first: 001-41a.2
  last: 001-41a.5
  opening: 肅肅兔罝
  lines:
  - {last: 001-41a.3, translation: 14-15}
  - {last: 001-41a.5, translation: 16-17}
- first: 001-42a.2
  last: 001-42a.5
  opening: 肅肅兔罝
  lines:
  - {last: 001-42a.3, translation: 21-22}
  - {last: 001-42a.5, translation: 23-24}
