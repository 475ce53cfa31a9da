section: shijing-zhou-song
title:
  zh: 思文
translationSource: corpus/shijing/shijing280.txt
corrections:
- {segment: 026-39a.2, old: 稷。, new: 稷，, reason: Verse punctuation.}
- {segment: 026-39a.7, old: 育，, new: 育。, reason: Verse punctuation.}
paragraphs:
- first: 026-39a.2
  last: 026-40a.1
  opening: 思文后稷
  lines:
  - {last: 026-39a.3, translation: 8-9}
  - {last: 026-39a.5, translation: 10-11}
  - {last: 026-39a.7, translation: 12-13}
  - {last: 026-40a.1, translation: 14-15}
