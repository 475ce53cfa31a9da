section: shijing-wei-feng
title:
  zh: 園有桃
translationSource: corpus/shijing/shijing110.txt
corrections:
- {segment: 009-14a.8, old: 哉，, new: 哉？, reason: Verse punctuation.}
- {segment: 009-14a.11, old: 之。, new: 之？, reason: Verse punctuation.}
- {segment: 009-15a.8, old: 哉，, new: 哉？, reason: Verse punctuation.}
- {segment: 009-15a.11, old: 之。, new: 之？, reason: Verse punctuation.}
paragraphs:
- first: 009-14a.2
  last: 009-15a.1
  opening: 園有桃其
  lines:
  - {last: 009-14a.3, translation: 7-8}
  - {last: 009-14a.5, translation: 9-10}
  - {last: 009-14a.7, translation: 11-12}
  - {last: 009-14a.9, translation: 13-14}
  - {last: 009-14a.11, translation: 15-16}
  - {last: 009-15a.1, translation: 17-18}
- first: 009-15a.2
  last: 009-16a.1
  opening: 園有棘其
  lines:
  - {last: 009-15a.3, translation: 22-23}
  - {last: 009-15a.5, translation: 24-25}
  - {last: 009-15a.7, translation: 26-27}
  - {last: 009-15a.9, translation: 28-29}
  - {last: 009-15a.11, translation: 30-31}
  - {last: 009-16a.1, translation: 32-33}
