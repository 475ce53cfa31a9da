section: shijing-qi-feng
title:
  zh: 著
translationSource: corpus/shijing/shijing099.txt
corrections:
- {segment: 008-15a.2, old: 而？, new: 而，, reason: Verse punctuation.}
- {segment: 008-16a.1, old: 而？, new: 而。, reason: Verse punctuation.}
- {segment: 008-16a.2, old: 而？, new: 而，, reason: Verse punctuation.}
- {segment: 008-17a.1, old: 而？, new: 而。, reason: Verse punctuation.}
- {segment: 008-17a.2, old: 而？, new: 而，, reason: Verse punctuation.}
- {segment: 008-18a.1, old: 而？, new: 而。, reason: Verse punctuation.}
paragraphs:
- first: 008-15a.2
  last: 008-16a.1
  opening: 俟我於著
  lines:
  - {last: 008-16a.1, translation: 7-9}
- first: 008-16a.2
  last: 008-17a.1
  opening: 俟我於庭
  lines:
  - {last: 008-17a.1, translation: 13-15}
- first: 008-17a.2
  last: 008-18a.1
  opening: 俟我於堂
  lines:
  - {last: 008-18a.1, translation: 19-21}
