section: shijing-chen-feng
title:
  zh: 澤陂
translationSource: corpus/shijing/shijing146.txt
corrections:
- {segment: 012-54a.5, old: 卷：, new: 卷。, reason: Verse punctuation.}
- {segment: 012-55a.5, old: 儼：, new: 儼。, reason: Verse punctuation.}
paragraphs:
- first: 012-53a.2
  last: 012-54a.1
  opening: 彼澤之陂
  lines:
  - {last: 012-53a.3, translation: 7-8}
  - {last: 012-53a.5, translation: 9-10}
  - {last: 012-54a.1, translation: 11-12}
- first: 012-54a.2
  last: 012-55a.1
  opening: 彼澤之陂
  lines:
  - {last: 012-54a.3, translation: 16-17}
  - {last: 012-54a.5, translation: 18-19}
  - {last: 012-55a.1, translation: 20-21}
- first: 012-55a.2
  last: 012-55a.7
  opening: 彼澤之陂
  lines:
  - {last: 012-55a.3, translation: 25-26}
  - {last: 012-55a.5, translation: 27-28}
  - {last: 012-55a.7, translation: 29-30}
