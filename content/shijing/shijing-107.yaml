section: shijing-wei-feng
title:
  zh: 葛屨
translationSource: corpus/shijing/shijing108.txt
corrections:
- {segment: 009-4a.5, old: 揥：, new: 揥。, reason: Verse punctuation.}
paragraphs:
- first: 009-3a.2
  last: 009-4a.2
  opening: 糾糾葛屨
  lines:
  - {last: 009-3a.3, translation: 7-8}
  - {last: 009-3a.5, translation: 9-10}
  - {last: 009-4a.2, translation: 11-12}
- first: 009-4a.3
  last: 009-5a.1
  opening: 好人提提
  lines:
  - {last: 009-4a.5, translation: 16-18}
  - {last: 009-5a.1, translation: 19-20}
