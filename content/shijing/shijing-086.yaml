section: shijing-zheng-feng
title:
  zh: 狡童
translationSource: corpus/shijing/shijing087.txt
corrections:
- {segment: 007-66a.3, old: 兮，, new: 兮。, reason: Verse punctuation.}
paragraphs:
- first: 007-65a.2
  last: 007-66a.1
  opening: 彼狡童兮
  lines:
  - {last: 007-65a.3, translation: 7-8}
  - {last: 007-66a.1, translation: 9-10}
- first: 007-66a.2
  last: 007-66a.5
  opening: 彼狡童兮
  lines:
  - {last: 007-66a.3, translation: 14-15}
  - {last: 007-66a.5, translation: 16-17}
