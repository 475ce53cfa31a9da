section: shijing-qin-feng
title:
  zh: 車鄰
translationSource: corpus/shijing/shijing127.txt
corrections:
- {segment: 011-4a.5, old: 瑟：, new: 瑟。, reason: Verse punctuation.}
- {segment: 011-5a.5, old: 簧：, new: 簧。, reason: Verse punctuation.}
paragraphs:
- first: 011-3a.2
  last: 011-3a.5
  opening: 有車鄰鄰
  lines:
  - {last: 011-3a.3, translation: 7-8}
  - {last: 011-3a.5, translation: 9-10}
- first: 011-4a.2
  last: 011-5a.1
  opening: 阪有漆隰
  lines:
  - {last: 011-4a.3, translation: 14-15}
  - {last: 011-4a.5, translation: 16-17}
  - {last: 011-5a.1, translation: 18-19}
- first: 011-5a.2
  last: 011-6a.1
  opening: 阪有桑隰
  lines:
  - {last: 011-5a.3, translation: 23-24}
  - {last: 011-5a.5, translation: 25-26}
  - {last: 011-6a.1, translation: 27-28}
