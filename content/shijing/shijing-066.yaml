section: shijing-wang-feng
title:
  zh: 君子于役
translationSource: corpus/shijing/shijing067.txt
corrections:
- {segment: 006-9a.3, old: 期；, new: 期。, reason: Verse punctuation.}
- {segment: 006-9a.5, old: 塒；, new: 塒。, reason: Verse punctuation.}
- {segment: 006-10a.3, old: 月；, new: 月。, reason: Verse punctuation.}
- {segment: 006-10a.5, old: 桀；, new: 桀。, reason: Verse punctuation.}
paragraphs:
- first: 006-9a.2
  last: 006-10a.1
  opening: 君子于役
  lines:
  - {last: 006-9a.3, translation: 7-8}
  - {last: 006-9a.5, translation: 9-10}
  - {last: 006-9a.7, translation: 11-12}
  - {last: 006-10a.1, translation: 13-14}
- first: 006-10a.2
  last: 006-11a.1
  opening: 君子于役
  lines:
  - {last: 006-10a.3, translation: 18-19}
  - {last: 006-10a.5, translation: 20-21}
  - {last: 006-10a.7, translation: 22-23}
  - {last: 006-11a.1, translation: 24-25}
