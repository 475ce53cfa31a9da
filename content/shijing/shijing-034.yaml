section: shijing-bei-feng
title:
  zh: 匏有苦葉
translationSource: corpus/shijing/shijing035.txt
corrections:
- {segment: 003-64a.2, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 003-64a.4, old: 否？, new: 否，, reason: Verse punctuation.}
paragraphs:
- first: 003-61a.2
  last: 003-61a.4
  opening: 匏有苦葉
  lines:
  - {last: 003-61a.3, translation: 7-8}
  - {last: 003-61a.4, translation: 9-10}
- first: 003-62a.2
  last: 003-62a.5
  opening: 有瀰濟盈
  lines:
  - {last: 003-62a.3, translation: 14-15}
  - {last: 003-62a.5, translation: 16-17}
- first: 003-63a.2
  last: 003-63a.5
  opening: 雝雝鳴雁
  lines:
  - {last: 003-63a.3, translation: 21-22}
  - {last: 003-63a.5, translation: 23-24}
- first: 003-64a.2
  last: 003-65a.1
  opening: 招招舟子
  lines:
  - {last: 003-64a.3, translation: 28-29}
  - {last: 003-65a.1, translation: 30-31}
