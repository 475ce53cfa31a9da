section: shijing-bei-feng
title:
  zh: 二子乘舟
translationSource: corpus/shijing/shijing045.txt
corrections:
- {segment: 003-127a.4, old: 子：, new: 子，, reason: Verse punctuation.}
- {segment: 003-128a.4, old: 子：, new: 子，, reason: Verse punctuation.}
paragraphs:
- first: 003-127a.2
  last: 003-128a.1
  opening: 二子乘舟
  lines:
  - {last: 003-127a.3, translation: 7-8}
  - {last: 003-128a.1, translation: 9-10}
- first: 003-128a.2
  last: 003-129a.1
  opening: 二子乘舟
  lines:
  - {last: 003-128a.3, translation: 14-15}
  - {last: 003-129a.1, translation: 16-17}
