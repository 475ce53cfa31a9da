section: shijing-zheng-feng
title:
  zh: 出其東門
translationSource: corpus/shijing/shijing094.txt
paragraphs:
- first: 007-104a.2
  last: 007-105a.1
  opening: 出其東門
  lines:
  - {last: 007-104a.3, translation: 7-8}
  - {last: 007-104a.5, translation: 9-10}
  - {last: 007-105a.1, translation: 11-12}
- first: 007-105a.2
  last: 007-106a.1
  opening: 出其闉闍
  lines:
  - {last: 007-105a.3, translation: 16-17}
  - {last: 007-105a.5, translation: 18-19}
  - {last: 007-106a.1, translation: 20-21}
