section: shijing-zhou-song
title:
  zh: 敬之
translationSource: corpus/shijing/shijing293.txt
corrections:
- {segment: 028-11a.2, old: 之。, new: 之，, reason: Verse punctuation.}
- {segment: 028-11a.4, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 028-11a.7, old: 士；, new: 士，, reason: Verse punctuation.}
- {segment: 028-11a.9, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 028-11a.10, old: 止？, new: 止。, reason: Verse punctuation.}
paragraphs:
- first: 028-11a.2
  last: 028-12a.1
  opening: 敬之敬之
  lines:
  - {last: 028-11a.4, translation: 12-14}
  - {last: 028-11a.8, translation: 15-17}
  - {last: 028-11a.10, translation: 18-19}
  - {last: 028-11a.12, translation: 20-21}
  - {last: 028-12a.1, translation: 22-23}
