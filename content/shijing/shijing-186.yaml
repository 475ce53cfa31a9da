section: shijing-xiao-ya-hong-yan
title:
  zh: 白駒
translationSource: corpus/shijing/shijing191.txt
corrections:
- {segment: 018-34a.6, old: 游？, new: 游，, reason: Verse punctuation.}
paragraphs:
- first: 018-32a.2
  last: 018-33a.1
  opening: 皎皎白駒
  lines:
  - {last: 018-32a.3, translation: 7-8}
  - {last: 018-32a.5, translation: 9-10}
  - {last: 018-33a.1, translation: 11-12}
- first: 018-33a.2
  last: 018-34a.1
  opening: 皎皎白駒
  lines:
  - {last: 018-33a.3, translation: 16-17}
  - {last: 018-33a.5, translation: 18-19}
  - {last: 018-34a.1, translation: 20-21}
- first: 018-34a.2
  last: 018-35a.1
  opening: 皎皎白駒
  lines:
  - {last: 018-34a.3, translation: 25-26}
  - {last: 018-34a.5, translation: 27-28}
  - {last: 018-35a.1, translation: 29-30}
- first: 018-35a.2
  last: 018-36a.1
  opening: 皎皎白駒
  lines:
  - {last: 018-35a.3, translation: 34-35}
  - {last: 018-35a.5, translation: 36-37}
  - {last: 018-36a.1, translation: 38-39}
