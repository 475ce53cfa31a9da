section: shijing-zheng-feng
title:
  zh: 叔于田
translationSource: corpus/shijing/shijing078.txt
paragraphs:
- first: 007-15a.2
  last: 007-16a.1
  opening: 叔于田巷
  lines:
  - {last: 007-15a.3, translation: 7-8}
  - {last: 007-16a.1, translation: 9-11}
- first: 007-16a.2
  last: 007-17a.1
  opening: 叔于狩巷
  lines:
  - {last: 007-16a.3, translation: 15-16}
  - {last: 007-17a.1, translation: 17-19}
- first: 007-17a.2
  last: 007-18a.1
  opening: 叔適野巷
  lines:
  - {last: 007-17a.3, translation: 23-24}
  - {last: 007-18a.1, translation: 25-27}
