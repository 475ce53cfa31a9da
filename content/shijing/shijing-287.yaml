section: shijing-zhou-song
title:
  zh: 訪落
translationSource: corpus/shijing/shijing292.txt
corrections:
- {segment: 028-7a.2, old: 止：, new: 止，, reason: Verse punctuation.}
- {segment: 028-7a.4, old: 哉。, new: 哉，, reason: Verse punctuation.}
- {segment: 028-7a.8, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 028-7a.11, old: 家：, new: 家。, reason: Verse punctuation.}
- {segment: 028-7a.12, old: 考。, new: 考，, reason: Verse punctuation.}
paragraphs:
- first: 028-7a.2
  last: 028-7a.13
  opening: 訪予落止
  lines:
  - {last: 028-7a.3, translation: 10-11}
  - {last: 028-7a.5, translation: 12-13}
  - {last: 028-7a.7, translation: 14-15}
  - {last: 028-7a.9, translation: 16-17}
  - {last: 028-7a.11, translation: 18-19}
  - {last: 028-7a.13, translation: 20-21}
