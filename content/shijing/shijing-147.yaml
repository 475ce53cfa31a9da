section: shijing-kuai-feng
title:
  zh: 素冠
translationSource: corpus/shijing/shijing148.txt
paragraphs:
- first: 013-9a.2
  last: 013-9a.4
  opening: 庶見素冠
  lines:
  - {last: 013-9a.4, translation: 7-9}
- first: 013-10a.2
  last: 013-11a.1
  opening: 庶見素衣
  lines:
  - {last: 013-11a.1, translation: 13-15}
- first: 013-11a.2
  last: 013-12a.1
  opening: 庶見素韠
  lines:
  - {last: 013-12a.1, translation: 19-21}
