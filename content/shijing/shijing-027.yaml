section: shijing-bei-feng
title:
  zh: 綠衣
translationSource: corpus/shijing/shijing028.txt
paragraphs:
- first: 003-11a.2
  last: 003-12a.1
  opening: 綠兮衣兮
  lines:
  - {last: 003-11a.3, translation: 6-7}
  - {last: 003-12a.1, translation: 8-9}
- first: 003-12a.2
  last: 003-13a.1
  opening: 綠兮衣兮
  lines:
  - {last: 003-12a.3, translation: 13-14}
  - {last: 003-13a.1, translation: 15-16}
- first: 003-13a.2
  last: 003-14a.1
  opening: 綠兮絲兮
  lines:
  - {last: 003-13a.3, translation: 20-21}
  - {last: 003-14a.1, translation: 22-23}
- first: 003-14a.2
  last: 003-15a.1
  opening: 絺兮綌兮
  lines:
  - {last: 003-14a.3, translation: 27-28}
  - {last: 003-15a.1, translation: 29-30}
