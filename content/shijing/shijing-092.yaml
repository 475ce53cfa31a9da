section: shijing-zheng-feng
title:
  zh: 揚之水
translationSource: corpus/shijing/shijing093.txt
corrections:
- {segment: 007-99a.3, old: 楚？, new: 楚。, reason: Verse punctuation.}
- {segment: 007-100a.3, old: 薪？, new: 薪。, reason: Verse punctuation.}
paragraphs:
- first: 007-99a.2
  last: 007-99a.7
  opening: 揚之水不
  lines:
  - {last: 007-99a.3, translation: 6-7}
  - {last: 007-99a.5, translation: 8-9}
  - {last: 007-99a.7, translation: 10-11}
- first: 007-100a.2
  last: 007-101a.1
  opening: 揚之水不
  lines:
  - {last: 007-100a.3, translation: 15-16}
  - {last: 007-100a.5, translation: 17-18}
  - {last: 007-101a.1, translation: 19-20}
