section: shijing-xiao-ya-hong-yan
title:
  zh: 祈父
translationSource: corpus/shijing/shijing190.txt
corrections:
- {segment: 018-28a.2, old: 祁, new: 祈, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 018-26a.2, old: 父。, new: 父，, reason: Verse punctuation.}
- {segment: 018-27a.2, old: 父。, new: 父，, reason: Verse punctuation.}
- {segment: 018-28a.2, old: 父。, new: 父，, reason: Verse punctuation.}
paragraphs:
- first: 018-26a.2
  last: 018-27a.1
  opening: 祈父予王
  lines:
  - {last: 018-26a.3, translation: 7-8}
  - {last: 018-27a.1, translation: 9-10}
- first: 018-27a.2
  last: 018-28a.1
  opening: 祈父予王
  lines:
  - {last: 018-27a.3, translation: 14-15}
  - {last: 018-28a.1, translation: 16-17}
- first: 018-28a.2
  last: 018-29a.1
  opening: 祈父亶不
  lines:
  - {last: 018-28a.3, translation: 21-22}
  - {last: 018-29a.1, translation: 23-24}
