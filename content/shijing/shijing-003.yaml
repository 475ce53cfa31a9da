section: shijing-zhou-nan
title:
  zh: 卷耳
translationSource: corpus/shijing/shijing004.txt
corrections:
- {segment: 001-18a.3, old: 矣，, new: 矣。, reason: Verse punctuation.}
- {segment: 001-19a.1, old: 矣。, new: 矣！, reason: Verse punctuation.}
paragraphs:
- first: 001-15a.2
  last: 001-15a.5
  opening: 采采卷耳
  lines:
  - {last: 001-15a.3, translation: 7-8}
  - {last: 001-15a.5, translation: 9-10}
- first: 001-16a.2
  last: 001-17a.1
  opening: 陟彼崔嵬
  lines:
  - {last: 001-16a.3, translation: 14-15}
  - {last: 001-17a.1, translation: 16-17}
- first: 001-17a.2
  last: 001-18a.1
  opening: 陟彼高岡
  lines:
  - {last: 001-17a.3, translation: 21-22}
  - {last: 001-18a.1, translation: 23-24}
- first: 001-18a.2
  last: 001-19a.1
  opening: 陟彼砠矣
  lines:
  - {last: 001-18a.3, translation: 28-29}
  - {last: 001-19a.1, translation: 30-31}
