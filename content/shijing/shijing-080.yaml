section: shijing-zheng-feng
title:
  zh: 羔裘
translationSource: corpus/shijing/shijing081.txt
corrections:
- {segment: 007-35a.3, old: 兮，, new: 兮。, reason: Verse punctuation.}
paragraphs:
- first: 007-33a.2
  last: 007-34a.1
  opening: 羔裘如濡
  lines:
  - {last: 007-33a.3, translation: 6-7}
  - {last: 007-34a.1, translation: 8-9}
- first: 007-34a.2
  last: 007-35a.1
  opening: 羔裘豹飾
  lines:
  - {last: 007-34a.3, translation: 13-14}
  - {last: 007-35a.1, translation: 15-16}
- first: 007-35a.2
  last: 007-36a.1
  opening: 羔裘晏兮
  lines:
  - {last: 007-35a.3, translation: 20-21}
  - {last: 007-36a.1, translation: 22-23}
