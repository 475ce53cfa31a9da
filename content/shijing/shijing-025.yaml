section: shijing-shao-nan
title:
  zh: 騶虞
translationSource: corpus/shijing/shijing026.txt
corrections:
- {segment: 002-81a.1, old: 虞。, new: 虞！, reason: Verse punctuation.}
- {segment: 002-82a.1, old: 虞。, new: 虞！, reason: Verse punctuation.}
paragraphs:
- first: 002-80a.2
  last: 002-81a.1
  opening: 彼茁者葭
  lines:
  - {last: 002-80a.3, translation: 7-8}
  - {last: 002-81a.1, translation: '9'}
- first: 002-81a.2
  last: 002-82a.1
  opening: 彼茁者蓬
  lines:
  - {last: 002-81a.3, translation: 13-14}
  - {last: 002-82a.1, translation: '15'}
