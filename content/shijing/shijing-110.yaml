section: shijing-wei-feng
title:
  zh: 陟岵
translationSource: corpus/shijing/shijing111.txt
corrections:
- {segment: 009-19a.5, old: 子，行役, new: 子行役，, reason: Verse punctuation.}
- {segment: 009-20a.5, old: 季，行役, new: 季行役，, reason: Verse punctuation.}
- {segment: 009-20a.6, old: 寐，, new: 寐。, reason: Verse punctuation.}
- {segment: 009-21a.5, old: 弟，行役, new: 弟行役，, reason: Verse punctuation.}
paragraphs:
- first: 009-19a.2
  last: 009-20a.1
  opening: 陟彼岵兮
  lines:
  - {last: 009-19a.3, translation: 7-8}
  - {last: 009-19a.6, translation: 9-10}
  - {last: 009-20a.1, translation: 11-12}
- first: 009-20a.2
  last: 009-21a.1
  opening: 陟彼屺兮
  lines:
  - {last: 009-20a.3, translation: 16-17}
  - {last: 009-20a.6, translation: 18-19}
  - {last: 009-21a.1, translation: 20-21}
- first: 009-21a.2
  last: 009-22a.1
  opening: 陟彼岡兮
  lines:
  - {last: 009-21a.3, translation: 25-26}
  - {last: 009-21a.6, translation: 27-28}
  - {last: 009-22a.1, translation: 29-30}
