section: shijing-qin-feng
title:
  zh: 晨風
translationSource: corpus/shijing/shijing133.txt
paragraphs:
- first: 011-38a.2
  last: 011-39a.1
  opening: 鴥彼晨風
  lines:
  - {last: 011-38a.3, translation: 7-8}
  - {last: 011-38a.5, translation: 9-10}
  - {last: 011-39a.1, translation: 11-12}
- first: 011-39a.2
  last: 011-40a.1
  opening: 山有苞櫟
  lines:
  - {last: 011-39a.3, translation: 16-17}
  - {last: 011-39a.5, translation: 18-19}
  - {last: 011-40a.1, translation: 20-21}
- first: 011-40a.2
  last: 011-41a.1
  opening: 山有苞棣
  lines:
  - {last: 011-40a.3, translation: 25-26}
  - {last: 011-40a.5, translation: 27-28}
  - {last: 011-41a.1, translation: 29-30}
