section: shijing-tang-feng
title:
  zh: 有杕之杜
translationSource: corpus/shijing/shijing124.txt
corrections:
- {segment: 010-53a.5, old: 我？, new: 我。, reason: Verse punctuation.}
- {segment: 010-54a.1, old: 之。, new: 之？, reason: Verse punctuation.}
- {segment: 010-54a.5, old: 遊？, new: 遊。, reason: Verse punctuation.}
- {segment: 010-55a.1, old: 之。, new: 之？, reason: Verse punctuation.}
paragraphs:
- first: 010-53a.2
  last: 010-54a.1
  opening: 有杕之杜
  lines:
  - {last: 010-53a.3, translation: 7-8}
  - {last: 010-53a.5, translation: 9-10}
  - {last: 010-54a.1, translation: 11-12}
- first: 010-54a.2
  last: 010-55a.1
  opening: 有杕之杜
  lines:
  - {last: 010-54a.3, translation: 16-17}
  - {last: 010-54a.5, translation: 18-19}
  - {last: 010-55a.1, translation: 20-21}
