section: shijing-chen-feng
title:
  zh: 株林
translationSource: corpus/shijing/shijing145.txt
corrections:
- {segment: 012-48a.2, old: 林、, new: 林？, reason: Verse punctuation.}
- {segment: 012-48a.3, old: 南？, new: 南。, reason: Verse punctuation.}
- {segment: 012-48a.4, old: 林、, new: 林，, reason: Verse punctuation.}
paragraphs:
- first: 012-48a.2
  last: 012-49a.1
  opening: 胡為乎株
  lines:
  - {last: 012-48a.3, translation: 7-8}
  - {last: 012-49a.1, translation: 9-10}
- first: 012-49a.2
  last: 012-49a.5
  opening: 駕我乘馬
  lines:
  - {last: 012-49a.3, translation: 14-15}
  - {last: 012-49a.5, translation: 16-17}
