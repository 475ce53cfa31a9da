section: shijing-shao-nan
title:
  zh: 野有死麕
translationSource: corpus/shijing/shijing024.txt
corrections:
- {segment: 002-68a.2, old: 麇, new: 麕, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 002-68a.3, old: 苞, new: 包, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 002-69a.3, old: 鹿，, new: 鹿。, reason: Verse punctuation.}
- {segment: 002-69a.4, old: 束。, new: 束，, reason: Verse punctuation.}
- {segment: 002-70a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 002-70a.3, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 002-68a.2
  last: 002-68a.5
  opening: 野有死麕
  lines:
  - {last: 002-68a.3, translation: 7-8}
  - {last: 002-68a.5, translation: 9-10}
- first: 002-69a.2
  last: 002-70a.1
  opening: 林有樸樕
  lines:
  - {last: 002-69a.3, translation: 14-15}
  - {last: 002-70a.1, translation: 16-17}
- first: 002-70a.2
  last: 002-71a.1
  opening: 舒而脫脫
  lines:
  - {last: 002-71a.1, translation: 21-23}
