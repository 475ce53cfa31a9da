section: shijing-xiao-ya-lu-ming
title:
  zh: 伐木
translationSource: corpus/shijing/shijing166.txt
corrections:
- {segment: 016-36a.2, old: 丁。, new: 丁，, reason: Verse punctuation.}
- {segment: 016-37a.3, old: 聲；, new: 聲。, reason: Verse punctuation.}
- {segment: 016-38a.2, old: 許。, new: 許，, reason: Verse punctuation.}
- {segment: 016-39a.2, old: 埽。, new: 埽，, reason: Verse punctuation.}
paragraphs:
- first: 016-36a.2
  last: 016-37a.7
  opening: 伐木丁丁
  lines:
  - {last: 016-36a.3, translation: 8-9}
  - {last: 016-36a.5, translation: 10-11}
  - {last: 016-36a.7, translation: 12-13}
  - {last: 016-37a.3, translation: 14-15}
  - {last: 016-37a.5, translation: 16-17}
  - {last: 016-37a.7, translation: 18-19}
- first: 016-38a.2
  last: 016-40a.1
  opening: 伐木許許
  lines:
  - {last: 016-38a.3, translation: 24-25}
  - {last: 016-38a.5, translation: 26-27}
  - {last: 016-39a.1, translation: 28-29}
  - {last: 016-39a.3, translation: 30-31}
  - {last: 016-39a.5, translation: '32'}
  - {last: 016-40a.1, translation: 33-34}
- first: 016-40a.2
  last: 016-42a.1
  opening: 伐木于阪
  lines:
  - {last: 016-40a.3, translation: 39-40}
  - {last: 016-40a.5, translation: 41-42}
  - {last: 016-40a.7, translation: 43-44}
  - {last: 016-41a.3, translation: 45-46}
  - {last: 016-41a.5, translation: 47-48}
  - {last: 016-42a.1, translation: 49-50}
