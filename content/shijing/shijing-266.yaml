section: shijing-zhou-song
title:
  zh: 清廟
translationSource: corpus/shijing/shijing271.txt
corrections:
- {segment: 026-3a.2, old: 廟。, new: 廟，, reason: Verse punctuation.}
- {segment: 026-3a.3, old: 相，, new: 相。, reason: Verse punctuation.}
- {segment: 026-3a.8, old: 承？, new: 承，, reason: Verse punctuation.}
paragraphs:
- first: 026-3a.2
  last: 026-4a.1
  opening: 於穆清廟
  lines:
  - {last: 026-3a.3, translation: 10-11}
  - {last: 026-3a.5, translation: 12-13}
  - {last: 026-3a.7, translation: 14-15}
  - {last: 026-4a.1, translation: 16-17}
