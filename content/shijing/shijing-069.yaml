section: shijing-wang-feng
title:
  zh: 中谷有蓷
translationSource: corpus/shijing/shijing070.txt
corrections:
- {segment: 006-25a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
- {segment: 006-26a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
- {segment: 006-27a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
- {segment: 006-28a.1, old: 矣。, new: 矣！, reason: Verse punctuation.}
paragraphs:
- first: 006-25a.2
  last: 006-26a.1
  opening: 中谷有蓷
  lines:
  - {last: 006-25a.3, translation: 7-8}
  - {last: 006-25a.5, translation: 9-10}
  - {last: 006-26a.1, translation: 11-12}
- first: 006-26a.2
  last: 006-27a.1
  opening: 中谷有蓷
  lines:
  - {last: 006-26a.3, translation: 16-17}
  - {last: 006-26a.5, translation: 18-19}
  - {last: 006-27a.1, translation: 20-21}
- first: 006-27a.2
  last: 006-28a.1
  opening: 中谷有蓷
  lines:
  - {last: 006-27a.3, translation: 25-26}
  - {last: 006-27a.5, translation: 27-28}
  - {last: 006-28a.1, translation: 29-30}
