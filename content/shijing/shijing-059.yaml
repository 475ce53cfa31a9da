section: shijing-wey-feng
title:
  zh: 竹竿
translationSource: corpus/shijing/shijing060.txt
paragraphs:
- first: 005-31a.2
  last: 005-32a.1
  opening: 籊籊竹竿
  lines:
  - {last: 005-31a.3, translation: 7-8}
  - {last: 005-32a.1, translation: 9-10}
- first: 005-32a.2
  last: 005-32a.5
  opening: 泉源在左
  lines:
  - {last: 005-32a.3, translation: 14-15}
  - {last: 005-32a.5, translation: 16-17}
- first: 005-33a.2
  last: 005-33a.5
  opening: 淇水在右
  lines:
  - {last: 005-33a.3, translation: 21-22}
  - {last: 005-33a.5, translation: 23-24}
- first: 005-34a.2
  last: 005-35a.1
  opening: 淇水滺滺
  lines:
  - {last: 005-34a.3, translation: 28-29}
  - {last: 005-35a.1, translation: 30-31}
