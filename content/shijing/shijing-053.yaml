section: shijing-yong-feng
title:
  zh: 干旄
translationSource: corpus/shijing/shijing054.txt
corrections:
- {segment: 004-50a.1, old: 之。, new: 之？, reason: Verse punctuation.}
- {segment: 004-51a.1, old: 之。, new: 之？, reason: Verse punctuation.}
- {segment: 004-52a.1, old: 之。, new: 之？, reason: Verse punctuation.}
translationCorrections:
- {line: 7, old: Conspiciously, new: Conspicuously, reason: Misspelling.}
- {line: 16, old: Conspiciously, new: Conspicuously, reason: Misspelling.}
- {line: 25, old: Conspiciously, new: Conspicuously, reason: Misspelling.}
paragraphs:
- first: 004-49a.2
  last: 004-50a.1
  opening: 孑孑干旄
  lines:
  - {last: 004-49a.3, translation: 7-8}
  - {last: 004-49a.5, translation: 9-10}
  - {last: 004-50a.1, translation: 11-12}
- first: 004-50a.2
  last: 004-51a.1
  opening: 孑孑干旟
  lines:
  - {last: 004-50a.3, translation: 16-17}
  - {last: 004-50a.5, translation: 18-19}
  - {last: 004-51a.1, translation: 20-21}
- first: 004-51a.2
  last: 004-52a.1
  opening: 孑孑干旌
  lines:
  - {last: 004-51a.3, translation: 25-26}
  - {last: 004-51a.5, translation: 27-28}
  - {last: 004-52a.1, translation: 29-30}
