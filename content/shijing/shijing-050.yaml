section: shijing-yong-feng
title:
  zh: 定之方中
translationSource: corpus/shijing/shijing051.txt
corrections:
- {segment: 004-33a.3, old: 人：, new: 人。, reason: Verse punctuation.}
translationCorrections:
- {line: 18, old: thense, new: thence, reason: Misspelling.}
paragraphs:
- first: 004-31a.2
  last: 004-31a.8
  opening: 定之方中
  lines:
  - {last: 004-31a.3, translation: 7-8}
  - {last: 004-31a.5, translation: 9-10}
  - {last: 004-31a.8, translation: 11-13}
- first: 004-32a.2
  last: 004-32a.8
  opening: 升彼虛矣
  lines:
  - {last: 004-32a.3, translation: 17-18}
  - {last: 004-32a.6, translation: 19-21}
  - {last: 004-32a.8, translation: 22-23}
- first: 004-33a.2
  last: 004-34a.1
  opening: 靈雨既零
  lines:
  - {last: 004-33a.3, translation: 27-28}
  - {last: 004-33a.5, translation: 29-30}
  - {last: 004-34a.1, translation: 31-33}
