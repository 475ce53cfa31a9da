section: shijing-qin-feng
title:
  zh: 駟驖
translationSource: corpus/shijing/shijing128.txt
paragraphs:
- first: 011-9a.2
  last: 011-9a.5
  opening: 駟驖孔阜
  lines:
  - {last: 011-9a.3, translation: 7-8}
  - {last: 011-9a.5, translation: 9-10}
- first: 011-10a.2
  last: 011-10a.5
  opening: 奉時辰牡
  lines:
  - {last: 011-10a.3, translation: 14-15}
  - {last: 011-10a.5, translation: 16-17}
- first: 011-11a.2
  last: 011-11a.5
  opening: 遊于北園
  lines:
  - {last: 011-11a.3, translation: 21-22}
  - {last: 011-11a.5, translation: 23-24}
