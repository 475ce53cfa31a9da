section: shijing-bei-feng
title:
  zh: 燕燕
translationSource: corpus/shijing/shijing029.txt
corrections:
- {segment: 003-21a.2, old: 只。, new: 只，, reason: Verse punctuation.}
paragraphs:
- first: 003-18a.2
  last: 003-19a.1
  opening: 燕燕于飛
  lines:
  - {last: 003-18a.3, translation: 7-8}
  - {last: 003-18a.5, translation: 9-10}
  - {last: 003-19a.1, translation: 11-12}
- first: 003-19a.2
  last: 003-20a.1
  opening: 燕燕于飛
  lines:
  - {last: 003-19a.3, translation: 16-17}
  - {last: 003-19a.5, translation: 18-19}
  - {last: 003-20a.1, translation: 20-21}
- first: 003-20a.2
  last: 003-21a.1
  opening: 燕燕于飛
  lines:
  - {last: 003-20a.3, translation: 25-26}
  - {last: 003-20a.5, translation: 27-28}
  - {last: 003-21a.1, translation: 29-30}
- first: 003-21a.2
  last: 003-22a.1
  opening: 仲氏任只
  lines:
  - {last: 003-21a.3, translation: 34-35}
  - {last: 003-21a.5, translation: 36-37}
  - {last: 003-22a.1, translation: 38-39}
