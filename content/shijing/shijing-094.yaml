section: shijing-zheng-feng
title:
  zh: 野有蔓草
translationSource: corpus/shijing/shijing095.txt
paragraphs:
- first: 007-109a.2
  last: 007-110a.1
  opening: 野有蔓草
  lines:
  - {last: 007-109a.3, translation: 7-8}
  - {last: 007-109a.5, translation: 9-10}
  - {last: 007-110a.1, translation: 11-12}
- first: 007-110a.2
  last: 007-111a.1
  opening: 野有蔓草
  lines:
  - {last: 007-110a.3, translation: 16-17}
  - {last: 007-110a.5, translation: 18-19}
  - {last: 007-111a.1, translation: 20-21}
