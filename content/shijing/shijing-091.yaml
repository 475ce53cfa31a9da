section: shijing-zheng-feng
title:
  zh: 子衿
translationSource: corpus/shijing/shijing092.txt
paragraphs:
- first: 007-93a.2
  last: 007-94a.1
  opening: 青青子衿
  lines:
  - {last: 007-93a.3, translation: 7-8}
  - {last: 007-94a.1, translation: 9-10}
- first: 007-94a.2
  last: 007-95a.1
  opening: 青青子佩
  lines:
  - {last: 007-94a.3, translation: 14-15}
  - {last: 007-95a.1, translation: 16-17}
- first: 007-95a.2
  last: 007-96a.1
  opening: 挑兮達兮
  lines:
  - {last: 007-95a.3, translation: 21-22}
  - {last: 007-96a.1, translation: 23-24}
