section: shijing-wey-feng
title:
  zh: 河廣
translationSource: corpus/shijing/shijing062.txt
paragraphs:
- first: 005-43a.2
  last: 005-43a.5
  opening: 誰謂河廣
  lines:
  - {last: 005-43a.3, translation: 7-8}
  - {last: 005-43a.5, translation: 9-10}
- first: 005-44a.2
  last: 005-44a.5
  opening: 誰謂河廣
  lines:
  - {last: 005-44a.3, translation: 14-15}
  - {last: 005-44a.5, translation: 16-17}
