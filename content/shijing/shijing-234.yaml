section: shijing-xiao-ya-yu-zao
title:
  zh: 何草不黃
translationSource: corpus/shijing/shijing239.txt
paragraphs:
- first: 022-100a.2
  last: 022-101a.1
  opening: 何草不黃
  lines:
  - {last: 022-100a.3, translation: 7-8}
  - {last: 022-101a.1, translation: 9-10}
- first: 022-101a.2
  last: 022-102a.1
  opening: 何草不玄
  lines:
  - {last: 022-101a.3, translation: 14-15}
  - {last: 022-102a.1, translation: 16-17}
- first: 022-102a.2
  last: 022-103a.1
  opening: 匪兕匪虎
  lines:
  - {last: 022-102a.3, translation: 21-22}
  - {last: 022-103a.1, translation: 23-24}
- first: 022-103a.2
  last: 022-104a.1
  opening: 有芃者狐
  lines:
  - {last: 022-103a.3, translation: 28-29}
  - {last: 022-104a.1, translation: 30-31}
