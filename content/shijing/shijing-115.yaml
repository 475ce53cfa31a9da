section: shijing-tang-feng
title:
  zh: 山有樞
translationSource: corpus/shijing/shijing116.txt
paragraphs:
- first: 010-9a.2
  last: 010-10a.1
  opening: 山有樞隰
  lines:
  - {last: 010-9a.3, translation: 7-8}
  - {last: 010-9a.5, translation: 9-10}
  - {last: 010-9a.7, translation: 11-12}
  - {last: 010-10a.1, translation: 13-14}
- first: 010-10a.2
  last: 010-11a.1
  opening: 山有栲隰
  lines:
  - {last: 010-10a.3, translation: 18-19}
  - {last: 010-10a.5, translation: 20-21}
  - {last: 010-10a.7, translation: 22-23}
  - {last: 010-11a.1, translation: 24-25}
- first: 010-11a.2
  last: 010-12a.1
  opening: 山有漆隰
  lines:
  - {last: 010-11a.3, translation: 29-30}
  - {last: 010-11a.5, translation: 31-32}
  - {last: 010-11a.7, translation: 33-34}
  - {last: 010-12a.1, translation: 35-36}
