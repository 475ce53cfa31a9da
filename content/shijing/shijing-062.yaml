section: shijing-wey-feng
title:
  zh: 伯兮
translationSource: corpus/shijing/shijing063.txt
corrections:
- {segment: 005-48a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 005-49a.4, old: 沐，, new: 沐？, reason: Verse punctuation.}
- {segment: 005-50a.2, old: 雨？, new: 雨，, reason: Verse punctuation.}
paragraphs:
- first: 005-48a.2
  last: 005-48a.5
  opening: 伯兮朅兮
  lines:
  - {last: 005-48a.3, translation: 7-8}
  - {last: 005-48a.5, translation: 9-10}
- first: 005-49a.2
  last: 005-50a.1
  opening: 自伯之東
  lines:
  - {last: 005-49a.3, translation: 14-15}
  - {last: 005-50a.1, translation: 16-17}
- first: 005-50a.2
  last: 005-51a.1
  opening: 其雨其雨
  lines:
  - {last: 005-50a.3, translation: 21-22}
  - {last: 005-51a.1, translation: 23-24}
- first: 005-51a.2
  last: 005-52a.1
  opening: 焉得諼草
  lines:
  - {last: 005-51a.3, translation: 28-29}
  - {last: 005-52a.1, translation: 30-31}
