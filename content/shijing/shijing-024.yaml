section: shijing-shao-nan
title:
  zh: 何彼襛矣
translationSource: corpus/shijing/shijing025.txt
corrections:
- {segment: 002-74a.4, old: 雝，, new: 雝？, reason: Verse punctuation.}
paragraphs:
- first: 002-74a.2
  last: 002-75a.1
  opening: 何彼襛矣
  lines:
  - {last: 002-74a.3, translation: 7-8}
  - {last: 002-75a.1, translation: 9-10}
- first: 002-75a.2
  last: 002-76a.1
  opening: 何彼襛矣
  lines:
  - {last: 002-75a.3, translation: 14-15}
  - {last: 002-76a.1, translation: 16-17}
- first: 002-76a.2
  last: 002-77a.1
  opening: 其釣維何
  lines:
  - {last: 002-76a.3, translation: 21-22}
  - {last: 002-77a.1, translation: 23-24}
