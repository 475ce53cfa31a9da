section: shijing-xiao-ya-lu-ming
title:
  zh: 皇皇者華
translationSource: corpus/shijing/shijing164.txt
paragraphs:
- first: 016-17a.2
  last: 016-18a.1
  opening: 皇皇者華
  lines:
  - {last: 016-17a.3, translation: 7-8}
  - {last: 016-18a.1, translation: 9-10}
- first: 016-18a.2
  last: 016-18a.5
  opening: 我馬維駒
  lines:
  - {last: 016-18a.3, translation: 14-15}
  - {last: 016-18a.5, translation: 16-17}
- first: 016-19a.2
  last: 016-19a.5
  opening: 我馬維騏
  lines:
  - {last: 016-19a.3, translation: 21-22}
  - {last: 016-19a.5, translation: 23-24}
- first: 016-20a.2
  last: 016-20a.5
  opening: 我馬維駱
  lines:
  - {last: 016-20a.3, translation: 28-29}
  - {last: 016-20a.5, translation: 30-31}
- first: 016-21a.2
  last: 016-21a.5
  opening: 我馬維駰
  lines:
  - {last: 016-21a.3, translation: 35-36}
  - {last: 016-21a.5, translation: 37-38}
