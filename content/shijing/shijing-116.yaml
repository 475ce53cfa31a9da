section: shijing-tang-feng
title:
  zh: 揚之水
translationSource: corpus/shijing/shijing117.txt
corrections:
- {segment: 010-16a.1, old: 樂。, new: 樂？, reason: Verse punctuation.}
- {segment: 010-17a.1, old: 憂。, new: 憂？, reason: Verse punctuation.}
translationCorrections:
- {line: 8, old: vermillion, new: vermilion, reason: Misspelling.}
- {line: 17, old: vermillion, new: vermilion, reason: Misspelling.}
paragraphs:
- first: 010-15a.2
  last: 010-16a.1
  opening: 揚之水白
  lines:
  - {last: 010-15a.3, translation: 6-7}
  - {last: 010-15a.5, translation: 8-9}
  - {last: 010-16a.1, translation: 10-11}
- first: 010-16a.2
  last: 010-17a.1
  opening: 揚之水白
  lines:
  - {last: 010-16a.3, translation: 15-16}
  - {last: 010-16a.5, translation: 17-18}
  - {last: 010-17a.1, translation: 19-20}
- first: 010-17a.2
  last: 010-18a.1
  opening: 揚之水白
  lines:
  - {last: 010-17a.3, translation: 24-25}
  - {last: 010-18a.1, translation: 26-27}
