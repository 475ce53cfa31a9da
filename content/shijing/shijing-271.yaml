section: shijing-zhou-song
title:
  zh: 昊天有成命
translationSource: corpus/shijing/shijing276.txt
corrections:
- {segment: 026-23a.2, old: 昊文, new: 昊天, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 026-23a.6, old: 熙。, new: 熙，, reason: Verse punctuation.}
- {segment: 026-23a.7, old: 心。, new: 心，, reason: Verse punctuation.}
paragraphs:
- first: 026-23a.2
  last: 026-24a.1
  opening: 昊天有成
  lines:
  - {last: 026-23a.3, translation: 9-10}
  - {last: 026-23a.5, translation: 11-12}
  - {last: 026-24a.1, translation: 13-15}
