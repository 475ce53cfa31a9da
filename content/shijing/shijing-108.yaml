section: shijing-wei-feng
title:
  zh: 汾沮洳
translationSource: corpus/shijing/shijing109.txt
paragraphs:
- first: 009-8a.2
  last: 009-9a.1
  opening: 彼汾沮洳
  lines:
  - {last: 009-8a.3, translation: 7-8}
  - {last: 009-8a.5, translation: 9-10}
  - {last: 009-9a.1, translation: 11-12}
- first: 009-9a.2
  last: 009-10a.1
  opening: 彼汾一方
  lines:
  - {last: 009-9a.3, translation: 16-17}
  - {last: 009-9a.5, translation: 18-19}
  - {last: 009-10a.1, translation: 20-21}
- first: 009-10a.2
  last: 009-11a.1
  opening: 彼汾一曲
  lines:
  - {last: 009-10a.3, translation: 25-26}
  - {last: 009-10a.5, translation: 27-28}
  - {last: 009-11a.1, translation: 29-30}
