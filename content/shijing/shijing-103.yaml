section: shijing-qi-feng
title:
  zh: 盧令
translationSource: corpus/shijing/shijing104.txt
paragraphs:
- first: 008-45a.2
  last: 008-45a.3
  opening: 盧令令其
  lines:
  - {last: 008-45a.3, translation: 7-8}
- first: 008-46a.2
  last: 008-46a.3
  opening: 盧重環其
  lines:
  - {last: 008-46a.3, translation: 12-13}
- first: 008-47a.2
  last: 008-47a.3
  opening: 盧重鋂其
  lines:
  - {last: 008-47a.3, translation: 17-18}
