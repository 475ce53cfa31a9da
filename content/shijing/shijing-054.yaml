section: shijing-yong-feng
title:
  zh: 載馳
translationSource: corpus/shijing/shijing055.txt
corrections:
- {segment: 004-55a.5, old: 漕：, new: 漕。, reason: Verse punctuation.}
- {segment: 004-56a.3, old: 反？, new: 反。, reason: Verse punctuation.}
- {segment: 004-56a.7, old: 濟？, new: 濟。, reason: Verse punctuation.}
paragraphs:
- first: 004-55a.2
  last: 004-55a.7
  opening: 載馳載驅
  lines:
  - {last: 004-55a.3, translation: 7-8}
  - {last: 004-55a.5, translation: 9-10}
  - {last: 004-55a.7, translation: 11-12}
- first: 004-56a.2
  last: 004-57a.1
  opening: 既不我嘉
  lines:
  - {last: 004-56a.3, translation: 17-18}
  - {last: 004-56a.5, translation: 19-20}
  - {last: 004-56a.7, translation: 21-22}
  - {last: 004-57a.1, translation: 23-24}
- first: 004-57a.2
  last: 004-57a.7
  opening: 陟彼阿丘
  lines:
  - {last: 004-57a.3, translation: 28-29}
  - {last: 004-57a.5, translation: 30-31}
  - {last: 004-57a.7, translation: 32-33}
- first: 004-58a.2
  last: 004-59a.1
  opening: 我行其野
  lines:
  - {last: 004-58a.3, translation: 37-38}
  - {last: 004-58a.5, translation: 39-40}
  - {last: 004-58a.7, translation: 41-42}
  - {last: 004-59a.1, translation: 43-44}
