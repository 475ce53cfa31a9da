section: shijing-shao-nan
title:
  zh: 殷其靁
translationSource: corpus/shijing/shijing020.txt
corrections:
- {segment: 002-46a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 002-47a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 002-48a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
- first: 002-45a.2
  last: 002-46a.1
  opening: 殷其靁在
  lines:
  - {last: 002-45a.3, translation: 6-7}
  - {last: 002-45a.5, translation: 8-9}
  - {last: 002-46a.1, translation: 10-11}
- first: 002-46a.8
  last: 002-47a.1
  opening: 殷其靁在
  lines:
  - {last: 002-46a.9, translation: 15-16}
  - {last: 002-46a.11, translation: 17-18}
  - {last: 002-47a.1, translation: 19-20}
- first: 002-47a.2
  last: 002-48a.1
  opening: 殷其靁在
  lines:
  - {last: 002-47a.3, translation: 24-25}
  - {last: 002-47a.5, translation: 26-27}
  - {last: 002-48a.1, translation: 28-29}
