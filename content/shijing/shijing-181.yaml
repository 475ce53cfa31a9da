section: shijing-xiao-ya-hong-yan
title:
  zh: 鴻雁
translationSource: corpus/shijing/shijing186.txt
corrections:
- {segment: 018-5a.5, old: 勞；, new: 勞。, reason: Verse punctuation.}
paragraphs:
- first: 018-3a.1
  last: 018-4a.1
  opening: 鴻雁于飛
  lines:
  - {last: 018-3a.2, translation: 7-8}
  - {last: 018-3a.4, translation: 9-10}
  - {last: 018-4a.1, translation: 11-12}
- first: 018-4a.2
  last: 018-5a.1
  opening: 鴻雁于飛
  lines:
  - {last: 018-4a.3, translation: 16-17}
  - {last: 018-4a.5, translation: 18-19}
  - {last: 018-5a.1, translation: 20-21}
- first: 018-5a.2
  last: 018-6a.1
  opening: 鴻雁于飛
  lines:
  - {last: 018-5a.3, translation: 25-26}
  - {last: 018-5a.5, translation: 27-28}
  - {last: 018-6a.1, translation: 29-30}
