section: shijing-kuai-feng
title:
  zh: 匪風
translationSource: corpus/shijing/shijing150.txt
paragraphs:
- first: 013-21a.2
  last: 013-22a.1
  opening: 匪風發兮
  lines:
  - {last: 013-21a.3, translation: 7-8}
  - {last: 013-22a.1, translation: 9-10}
- first: 013-22a.2
  last: 013-23a.1
  opening: 匪風飄兮
  lines:
  - {last: 013-22a.3, translation: 14-15}
  - {last: 013-23a.1, translation: 16-17}
- first: 013-23a.2
  last: 013-24a.1
  opening: 誰能亨魚
  lines:
  - {last: 013-23a.3, translation: 21-22}
  - {last: 013-24a.1, translation: 23-24}
