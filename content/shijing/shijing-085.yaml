section: shijing-zheng-feng
title:
  zh: 蘀兮
translationSource: corpus/shijing/shijing086.txt
corrections:
- {segment: 007-60a.3, old: 女？, new: 女。, reason: Verse punctuation.}
- {segment: 007-61a.3, old: 女？, new: 女。, reason: Verse punctuation.}
paragraphs:
- first: 007-60a.2
  last: 007-61a.1
  opening: 蘀兮蘀兮
  lines:
  - {last: 007-60a.3, translation: 7-8}
  - {last: 007-61a.1, translation: 9-10}
- first: 007-61a.2
  last: 007-62a.1
  opening: 蘀兮蘀兮
  lines:
  - {last: 007-61a.3, translation: 14-15}
  - {last: 007-62a.1, translation: 16-17}
