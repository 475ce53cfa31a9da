section: shijing-zhou-nan
title:
  zh: 芣苢
translationSource: corpus/shijing/shijing009.txt
paragraphs:
- first: 001-46a.1
  last: 001-46a.4
  opening: 采采芣苢
  lines:
  - {last: 001-46a.2, translation: 8-9}
  - {last: 001-46a.4, translation: 10-11}
- first: 001-47a.2
  last: 001-47a.5
  opening: 采采芣苢
  lines:
  - {last: 001-47a.3, translation: 15-16}
  - {last: 001-47a.5, translation: 17-18}
- first: 001-48a.2
  last: 001-48a.5
  opening: 采采芣苢
  lines:
  - {last: 001-48a.3, translation: 22-23}
  - {last: 001-48a.5, translation: 24-25}
