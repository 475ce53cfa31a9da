section: shijing-bei-feng
title:
  zh: 雄雉
translationSource: corpus/shijing/shijing034.txt
corrections:
- {segment: 003-54a.4, old: 矣。, new: 矣，, reason: Verse punctuation.}
- {segment: 003-55a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 003-57a.3, old: 行？, new: 行。, reason: Verse punctuation.}
- {segment: 003-58a.1, old: 臧。, new: 臧？, reason: Verse punctuation.}
paragraphs:
- first: 003-54a.2
  last: 003-55a.1
  opening: 雄雉于飛
  lines:
  - {last: 003-54a.3, translation: 7-8}
  - {last: 003-55a.1, translation: 9-10}
- first: 003-55a.2
  last: 003-55a.5
  opening: 雄雉于飛
  lines:
  - {last: 003-55a.3, translation: 14-15}
  - {last: 003-55a.5, translation: 16-17}
- first: 003-56a.2
  last: 003-57a.1
  opening: 瞻彼日月
  lines:
  - {last: 003-56a.3, translation: 21-22}
  - {last: 003-57a.1, translation: 23-24}
- first: 003-57a.2
  last: 003-58a.1
  opening: 百爾君子
  lines:
  - {last: 003-57a.3, translation: 28-29}
  - {last: 003-58a.1, translation: 30-31}
