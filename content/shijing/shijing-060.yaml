section: shijing-wey-feng
title:
  zh: 芄蘭
translationSource: corpus/shijing/shijing061.txt
corrections:
- {segment: 005-38a.2, old: 支。, new: 支，, reason: Verse punctuation.}
- {segment: 005-38a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 005-39a.2, old: 葉。, new: 葉，, reason: Verse punctuation.}
- {segment: 005-39a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 005-38a.2
  last: 005-39a.1
  opening: 芄蘭之支
  lines:
  - {last: 005-38a.3, translation: 7-8}
  - {last: 005-38a.5, translation: 9-10}
  - {last: 005-39a.1, translation: 11-12}
- first: 005-39a.2
  last: 005-40a.1
  opening: 芄蘭之葉
  lines:
  - {last: 005-39a.3, translation: 16-17}
  - {last: 005-39a.5, translation: 18-19}
  - {last: 005-40a.1, translation: 20-21}
