section: shijing-xiao-ya-hong-yan
title:
  zh: 我行其野
translationSource: corpus/shijing/shijing193.txt
corrections:
- {segment: 018-45a.6, old: 畜？, new: 畜，, reason: Verse punctuation.}
- {segment: 018-46a.6, old: 畜？, new: 畜，, reason: Verse punctuation.}
paragraphs:
- first: 018-45a.2
  last: 018-46a.1
  opening: 我行其野
  lines:
  - {last: 018-45a.3, translation: 7-8}
  - {last: 018-45a.5, translation: 9-10}
  - {last: 018-46a.1, translation: 11-12}
- first: 018-46a.2
  last: 018-47a.1
  opening: 我行其野
  lines:
  - {last: 018-46a.3, translation: 16-17}
  - {last: 018-46a.5, translation: 18-19}
  - {last: 018-47a.1, translation: 20-21}
- first: 018-47a.2
  last: 018-48a.1
  opening: 我行其野
  lines:
  - {last: 018-47a.3, translation: 25-26}
  - {last: 018-47a.5, translation: 27-28}
  - {last: 018-48a.1, translation: 29-30}
