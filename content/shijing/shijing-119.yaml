section: shijing-tang-feng
title:
  zh: 杕杜
translationSource: corpus/shijing/shijing120.txt
corrections:
- {segment: 010-32a.4, old: 踽。, new: 踽，, reason: Verse punctuation.}
- {segment: 010-33a.4, old: 睘。, new: 睘，, reason: Verse punctuation.}
paragraphs:
- first: 010-32a.2
  last: 010-32a.10
  opening: 有杕之杜
  lines:
  - {last: 010-32a.3, translation: 6-7}
  - {last: 010-32a.6, translation: 8-10}
  - {last: 010-32a.8, translation: 11-12}
  - {last: 010-32a.10, translation: 13-14}
- first: 010-33a.2
  last: 010-33a.10
  opening: 有杕之杜
  lines:
  - {last: 010-33a.3, translation: 18-19}
  - {last: 010-33a.6, translation: 20-22}
  - {last: 010-33a.8, translation: 23-24}
  - {last: 010-33a.10, translation: 25-26}
