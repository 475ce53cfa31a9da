section: shijing-zhou-song
title:
  zh: 維天之命
translationSource: corpus/shijing/shijing272.txt
corrections:
- {segment: 026-7a.4, old: 顯, new: 顯，, reason: Verse punctuation.}
- {segment: 026-7a.6, old: 我？, new: 我，, reason: Verse punctuation.}
paragraphs:
- first: 026-7a.2
  last: 026-8a.1
  opening: 維天之命
  lines:
  - {last: 026-7a.3, translation: 10-11}
  - {last: 026-7a.5, translation: 12-13}
  - {last: 026-7a.7, translation: 14-15}
  - {last: 026-8a.1, translation: 16-17}
