section: shijing-xiao-ya-lu-ming
title:
  zh: 天保
translationSource: corpus/shijing/shijing167.txt
corrections:
- {segment: 016-48a.3, old: 享，, new: 享。, reason: Verse punctuation.}
translationCorrections:
- {line: 8, old: securtiy, new: security, reason: Misspelling.}
paragraphs:
- first: 016-45a.2
  last: 016-46a.1
  opening: 天保定爾
  lines:
  - {last: 016-45a.3, translation: 7-8}
  - {last: 016-45a.5, translation: 9-10}
  - {last: 016-46a.1, translation: 11-12}
- first: 016-46a.2
  last: 016-47a.1
  opening: 天保定爾
  lines:
  - {last: 016-46a.3, translation: 16-17}
  - {last: 016-46a.5, translation: 18-19}
  - {last: 016-47a.1, translation: 20-21}
- first: 016-47a.2
  last: 016-48a.1
  opening: 天保定爾
  lines:
  - {last: 016-47a.3, translation: 25-26}
  - {last: 016-47a.5, translation: 27-28}
  - {last: 016-48a.1, translation: 29-30}
- first: 016-48a.2
  last: 016-49a.1
  opening: 吉蠲為饎
  lines:
  - {last: 016-48a.3, translation: 34-35}
  - {last: 016-48a.5, translation: 36-37}
  - {last: 016-49a.1, translation: 38-39}
- first: 016-49a.2
  last: 016-50a.1
  opening: 神之弔矣
  lines:
  - {last: 016-49a.3, translation: 43-44}
  - {last: 016-49a.5, translation: 45-46}
  - {last: 016-50a.1, translation: 47-48}
- first: 016-50a.2
  last: 016-51a.1
  opening: 如月之恆
  lines:
  - {last: 016-50a.3, translation: 52-53}
  - {last: 016-50a.5, translation: 54-55}
  - {last: 016-51a.1, translation: 56-57}
