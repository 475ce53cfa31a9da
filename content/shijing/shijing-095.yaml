section: shijing-zheng-feng
title:
  zh: 溱洧
translationSource: corpus/shijing/shijing096.txt
corrections:
- {segment: 007-114a.8, old: 「, new: '', reason: Verse punctuation.}
- {segment: 007-114a.10, old: 。」, new: 。, reason: Verse punctuation.}
- {segment: 007-114a.11, old: 女。, new: 女，, reason: Verse punctuation.}
- {segment: 007-115a.8, old: 「, new: '', reason: Verse punctuation.}
- {segment: 007-115a.11, old: 女。, new: 女，, reason: Verse punctuation.}
paragraphs:
- first: 007-114a.2
  last: 007-114a.13
  opening: 溱與洧方
  lines:
  - {last: 007-114a.3, translation: 7-8}
  - {last: 007-114a.5, translation: 9-10}
  - {last: 007-114a.7, translation: 11-12}
  - {last: 007-114a.10, translation: 13-15}
  - {last: 007-114a.13, translation: 16-18}
- first: 007-115a.2
  last: 007-115a.13
  opening: 溱與洧瀏
  lines:
  - {last: 007-115a.3, translation: 22-23}
  - {last: 007-115a.5, translation: 24-25}
  - {last: 007-115a.7, translation: 26-27}
  - {last: 007-115a.10, translation: 28-30}
  - {last: 007-115a.13, translation: 31-33}
