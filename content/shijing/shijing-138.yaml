section: shijing-chen-feng
title:
  zh: 衡門
translationSource: corpus/shijing/shijing139.txt
paragraphs:
- first: 012-15a.2
  last: 012-15a.5
  opening: 衡門之下
  lines:
  - {last: 012-15a.3, translation: 7-8}
  - {last: 012-15a.5, translation: 9-10}
- first: 012-16a.2
  last: 012-17a.1
  opening: 豈其食魚
  lines:
  - {last: 012-16a.3, translation: 14-15}
  - {last: 012-17a.1, translation: 16-17}
- first: 012-17a.2
  last: 012-18a.1
  opening: 豈其食魚
  lines:
  - {last: 012-17a.3, translation: 21-22}
  - {last: 012-18a.1, translation: 23-24}
