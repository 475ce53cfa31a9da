section: shijing-bei-feng
title:
  zh: 北門
translationSource: corpus/shijing/shijing041.txt
corrections:
- {segment: 003-103a.6, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 003-104a.6, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 003-105a.6, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
- first: 003-103a.2
  last: 003-104a.1
  opening: 出自北門
  lines:
  - {last: 003-103a.3, translation: 7-8}
  - {last: 003-103a.5, translation: 9-10}
  - {last: 003-104a.1, translation: 11-13}
- first: 003-104a.2
  last: 003-105a.1
  opening: 王事適我
  lines:
  - {last: 003-104a.3, translation: 17-18}
  - {last: 003-104a.5, translation: 19-20}
  - {last: 003-105a.1, translation: 21-23}
- first: 003-105a.2
  last: 003-106a.1
  opening: 王事敦我
  lines:
  - {last: 003-105a.3, translation: 27-28}
  - {last: 003-105a.5, translation: 29-30}
  - {last: 003-106a.1, translation: 31-33}
