section: shijing-bei-feng
title:
  zh: 靜女
translationSource: corpus/shijing/shijing043.txt
paragraphs:
- first: 003-115a.1
  last: 003-115a.4
  opening: 靜女其姝
  lines:
  - {last: 003-115a.2, translation: 7-8}
  - {last: 003-115a.4, translation: 9-10}
- first: 003-116a.2
  last: 003-116a.5
  opening: 靜女其孌
  lines:
  - {last: 003-116a.3, translation: 14-15}
  - {last: 003-116a.5, translation: 16-17}
- first: 003-117a.2
  last: 003-118a.1
  opening: 自牧歸荑
  lines:
  - {last: 003-117a.3, translation: 21-22}
  - {last: 003-118a.1, translation: 23-24}
