section: shijing-wey-feng
title:
  zh: 淇奧
translationSource: corpus/shijing/shijing056.txt
corrections:
- {segment: 005-3a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 005-4a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 005-5a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 005-3a.2
  last: 005-4a.1
  opening: 瞻彼淇奧
  lines:
  - {last: 005-3a.3, translation: 7-8}
  - {last: 005-3a.6, translation: 9-11}
  - {last: 005-3a.8, translation: 12-13}
  - {last: 005-4a.1, translation: 14-15}
- first: 005-4a.2
  last: 005-5a.1
  opening: 瞻彼淇奧
  lines:
  - {last: 005-4a.3, translation: 19-20}
  - {last: 005-4a.6, translation: 21-23}
  - {last: 005-4a.8, translation: 24-25}
  - {last: 005-5a.1, translation: 26-27}
- first: 005-5a.2
  last: 005-6a.1
  opening: 瞻彼淇奧
  lines:
  - {last: 005-5a.3, translation: 31-32}
  - {last: 005-5a.6, translation: 33-35}
  - {last: 005-5a.8, translation: 36-37}
  - {last: 005-6a.1, translation: 38-39}
