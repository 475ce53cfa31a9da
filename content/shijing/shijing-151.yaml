section: shijing-cao-feng
title:
  zh: 候人
translationSource: corpus/shijing/shijing152.txt
corrections:
- {segment: 014-10a.1, old: 芾？, new: 芾。, reason: Verse punctuation.}
- {segment: 014-10a.3, old: 翼？, new: 翼。, reason: Verse punctuation.}
- {segment: 014-11a.3, old: 咮？, new: 咮。, reason: Verse punctuation.}
paragraphs:
- first: 014-9a.2
  last: 014-10a.1
  opening: 彼候人兮
  lines:
  - {last: 014-9a.3, translation: 7-8}
  - {last: 014-10a.1, translation: 9-10}
- first: 014-10a.2
  last: 014-10a.5
  opening: 維鵜在梁
  lines:
  - {last: 014-10a.3, translation: 14-15}
  - {last: 014-10a.5, translation: 16-17}
- first: 014-11a.2
  last: 014-12a.1
  opening: 維鵜在梁
  lines:
  - {last: 014-11a.3, translation: 21-22}
  - {last: 014-12a.1, translation: 23-24}
- first: 014-12a.2
  last: 014-13a.1
  opening: 薈兮蔚兮
  lines:
  - {last: 014-12a.3, translation: 28-29}
  - {last: 014-13a.1, translation: 30-31}
