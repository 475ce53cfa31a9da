section: shijing-yong-feng
title:
  zh: 相鼠
translationSource: corpus/shijing/shijing053.txt
paragraphs:
- first: 004-43a.2
  last: 004-44a.1
  opening: 相鼠有皮
  lines:
  - {last: 004-43a.3, translation: 7-8}
  - {last: 004-44a.1, translation: 9-10}
- first: 004-44a.2
  last: 004-45a.1
  opening: 相鼠有齒
  lines:
  - {last: 004-44a.3, translation: 14-15}
  - {last: 004-45a.1, translation: 16-17}
- first: 004-45a.2
  last: 004-46a.1
  opening: 相鼠有體
  lines:
  - {last: 004-45a.3, translation: 21-22}
  - {last: 004-46a.1, translation: 23-24}
