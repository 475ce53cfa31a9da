section: shijing-qi-feng
title:
  zh: 東方之日
translationSource: corpus/shijing/shijing100.txt
corrections:
- {segment: 008-21a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 008-21a.5, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 008-22a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 008-22a.5, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 008-21a.2
  last: 008-21a.6
  opening: 東方之日
  lines:
  - {last: 008-21a.4, translation: 7-9}
  - {last: 008-21a.6, translation: 10-11}
- first: 008-22a.2
  last: 008-22a.6
  opening: 東方之月
  lines:
  - {last: 008-22a.4, translation: 15-17}
  - {last: 008-22a.6, translation: 18-19}
