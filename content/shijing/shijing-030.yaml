section: shijing-bei-feng
title:
  zh: 終風
translationSource: corpus/shijing/shijing031.txt
paragraphs:
- first: 003-32a.2
  last: 003-33a.1
  opening: 終風且暴
  lines:
  - {last: 003-32a.3, translation: 7-8}
  - {last: 003-33a.1, translation: 9-10}
- first: 003-33a.2
  last: 003-34a.1
  opening: 終風且霾
  lines:
  - {last: 003-33a.3, translation: 14-15}
  - {last: 003-34a.1, translation: 16-17}
- first: 003-34a.2
  last: 003-35a.1
  opening: 終風且曀
  lines:
  - {last: 003-34a.3, translation: 21-22}
  - {last: 003-35a.1, translation: 23-24}
- first: 003-35a.2
  last: 003-36a.1
  opening: 曀曀其陰
  lines:
  - {last: 003-35a.3, translation: 28-29}
  - {last: 003-36a.1, translation: 30-31}
