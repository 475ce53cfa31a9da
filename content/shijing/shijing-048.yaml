section: shijing-yong-feng
title:
  zh: 桑中
translationSource: corpus/shijing/shijing049.txt
corrections:
- {segment: 004-20a.2, old: 矣？, new: 矣，, reason: Verse punctuation.}
- {segment: 004-21a.2, old: 矣？, new: 矣，, reason: Verse punctuation.}
- {segment: 004-22a.2, old: 矣？, new: 矣，, reason: Verse punctuation.}
translationCorrections:
- {line: 11, old: appontment, new: appointment, reason: Misspelling.}
- {line: 21, old: appontment, new: appointment, reason: Misspelling.}
- {line: 31, old: appontment, new: appointment, reason: Misspelling.}
paragraphs:
- first: 004-20a.2
  last: 004-20a.8
  opening: 爰采唐矣
  lines:
  - {last: 004-20a.3, translation: 7-8}
  - {last: 004-20a.5, translation: 9-10}
  - {last: 004-20a.8, translation: 11-13}
- first: 004-21a.2
  last: 004-21a.8
  opening: 爰采麥矣
  lines:
  - {last: 004-21a.3, translation: 17-18}
  - {last: 004-21a.5, translation: 19-20}
  - {last: 004-21a.8, translation: 21-23}
- first: 004-22a.2
  last: 004-22a.8
  opening: 爰采葑矣
  lines:
  - {last: 004-22a.3, translation: 27-28}
  - {last: 004-22a.5, translation: 29-30}
  - {last: 004-22a.8, translation: 31-33}
