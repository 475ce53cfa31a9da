section: shijing-tang-feng
title:
  zh: 綢繆
translationSource: corpus/shijing/shijing119.txt
corrections:
- {segment: 010-27a.1, old: 何。, new: 何？, reason: Verse punctuation.}
- {segment: 010-28a.1, old: 何。, new: 何？, reason: Verse punctuation.}
- {segment: 010-29a.1, old: 何。, new: 何？, reason: Verse punctuation.}
paragraphs:
- first: 010-26a.2
  last: 010-27a.1
  opening: 綢繆束薪
  lines:
  - {last: 010-26a.3, translation: 7-8}
  - {last: 010-26a.5, translation: 9-10}
  - {last: 010-27a.1, translation: 11-12}
- first: 010-27a.2
  last: 010-28a.1
  opening: 綢繆束芻
  lines:
  - {last: 010-27a.3, translation: 16-17}
  - {last: 010-27a.5, translation: 18-19}
  - {last: 010-28a.1, translation: 20-21}
- first: 010-28a.2
  last: 010-29a.1
  opening: 綢繆束楚
  lines:
  - {last: 010-28a.3, translation: 25-26}
  - {last: 010-28a.5, translation: 27-28}
  - {last: 010-29a.1, translation: 29-30}
