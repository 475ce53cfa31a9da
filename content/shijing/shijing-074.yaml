section: shijing-wang-feng
title:
  zh: 丘中有麻
translationSource: corpus/shijing/shijing075.txt
corrections:
- {segment: 006-55a.4, old: 嗟？, new: 嗟，, reason: Verse punctuation.}
- {segment: 006-56a.4, old: 國？, new: 國，, reason: Verse punctuation.}
- {segment: 006-57a.4, old: 子？, new: 子，, reason: Verse punctuation.}
paragraphs:
- first: 006-55a.2
  last: 006-56a.1
  opening: 丘中有麻
  lines:
  - {last: 006-55a.3, translation: 7-8}
  - {last: 006-56a.1, translation: 9-10}
- first: 006-56a.2
  last: 006-57a.1
  opening: 丘中有麥
  lines:
  - {last: 006-56a.3, translation: 14-15}
  - {last: 006-57a.1, translation: 16-17}
- first: 006-57a.2
  last: 006-58a.1
  opening: 丘中有李
  lines:
  - {last: 006-57a.3, translation: 21-22}
  - {last: 006-58a.1, translation: 23-24}
