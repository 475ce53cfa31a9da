section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 彤弓
translationSource: corpus/shijing/shijing180.txt
paragraphs:
- first: 017-35a.2
  last: 017-35a.7
  opening: 彤弓弨兮
  lines:
  - {last: 017-35a.3, translation: 7-8}
  - {last: 017-35a.5, translation: 9-10}
  - {last: 017-35a.7, translation: 11-12}
- first: 017-36a.2
  last: 017-36a.7
  opening: 彤弓弨兮
  lines:
  - {last: 017-36a.3, translation: 16-17}
  - {last: 017-36a.5, translation: 18-19}
  - {last: 017-36a.7, translation: 20-21}
- first: 017-37a.2
  last: 017-37a.7
  opening: 彤弓弨兮
  lines:
  - {last: 017-37a.3, translation: 25-26}
  - {last: 017-37a.5, translation: 27-28}
  - {last: 017-37a.7, translation: 29-30}
