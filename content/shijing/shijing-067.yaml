section: shijing-wang-feng
title:
  zh: 君子陽陽
translationSource: corpus/shijing/shijing068.txt
paragraphs:
- first: 006-14a.2
  last: 006-15a.1
  opening: 君子陽陽
  lines:
  - {last: 006-14a.4, translation: 7-9}
  - {last: 006-15a.1, translation: '10'}
- first: 006-15a.2
  last: 006-16a.1
  opening: 君子陶陶
  lines:
  - {last: 006-15a.4, translation: 14-16}
  - {last: 006-16a.1, translation: '17'}
