section: shijing-shao-nan
title:
  zh: 江有汜
translationSource: corpus/shijing/shijing023.txt
corrections:
- {segment: 002-62a.5, old: 以？, new: 以，, reason: Verse punctuation.}
- {segment: 002-63a.5, old: 與？, new: 與，, reason: Verse punctuation.}
- {segment: 002-64a.5, old: 過？, new: 過，, reason: Verse punctuation.}
paragraphs:
- first: 002-62a.2
  last: 002-63a.1
  opening: 江有汜之
  lines:
  - {last: 002-62a.4, translation: 7-9}
  - {last: 002-63a.1, translation: 10-11}
- first: 002-63a.2
  last: 002-64a.1
  opening: 江有渚之
  lines:
  - {last: 002-63a.4, translation: 15-17}
  - {last: 002-64a.1, translation: 18-19}
- first: 002-64a.2
  last: 002-65a.1
  opening: 江有沱之
  lines:
  - {last: 002-64a.4, translation: 23-25}
  - {last: 002-65a.1, translation: 26-27}
