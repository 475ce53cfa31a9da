section: shijing-zheng-feng
title:
  zh: 東門之墠
translationSource: corpus/shijing/shijing090.txt
paragraphs:
- first: 007-82a.2
  last: 007-83a.1
  opening: 東門之墠
  lines:
  - {last: 007-82a.2, translation: 7-8}
  - {last: 007-83a.1, translation: 9-10}
- first: 007-83a.2
  last: 007-84a.1
  opening: 東門之栗
  lines:
  - {last: 007-83a.3, translation: 14-15}
  - {last: 007-84a.1, translation: 16-17}
