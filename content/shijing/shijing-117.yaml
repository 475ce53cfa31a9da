section: shijing-tang-feng
title:
  zh: 椒聊
translationSource: corpus/shijing/shijing118.txt
paragraphs:
- first: 010-21a.2
  last: 010-22a.1
  opening: 椒聊之實
  lines:
  - {last: 010-21a.3, translation: 7-8}
  - {last: 010-21a.5, translation: 9-10}
  - {last: 010-22a.1, translation: 11-12}
- first: 010-22a.2
  last: 010-23a.1
  opening: 椒聊之實
  lines:
  - {last: 010-22a.3, translation: 16-17}
  - {last: 010-22a.5, translation: 18-19}
  - {last: 010-23a.1, translation: 20-21}
