section: shijing-qi-feng
title:
  zh: 猗嗟
translationSource: corpus/shijing/shijing107.txt
corrections:
- {segment: 008-65a.5, old: 侯，, new: 侯。, reason: Verse punctuation.}
- {segment: 008-65a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 008-66a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 008-64a.2
  last: 008-65a.1
  opening: 猗嗟昌兮
  lines:
  - {last: 008-64a.3, translation: 7-8}
  - {last: 008-64a.5, translation: 9-10}
  - {last: 008-65a.1, translation: 11-12}
- first: 008-65a.2
  last: 008-66a.1
  opening: 猗嗟名兮
  lines:
  - {last: 008-65a.3, translation: 16-17}
  - {last: 008-65a.5, translation: 18-19}
  - {last: 008-66a.1, translation: 20-21}
- first: 008-66a.2
  last: 008-67a.1
  opening: 猗嗟孌兮
  lines:
  - {last: 008-66a.3, translation: 25-26}
  - {last: 008-66a.5, translation: 27-28}
  - {last: 008-67a.1, translation: 29-30}
