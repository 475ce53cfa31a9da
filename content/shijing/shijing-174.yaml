section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 湛露
translationSource: corpus/shijing/shijing179.txt
corrections:
- {segment: 017-31a.3, old: 離，, new: 離。, reason: Verse punctuation.}
paragraphs:
- first: 017-28a.2
  last: 017-28a.5
  opening: 湛湛露斯
  lines:
  - {last: 017-28a.3, translation: 7-8}
  - {last: 017-28a.5, translation: 9-10}
- first: 017-29a.2
  last: 017-29a.5
  opening: 湛湛露斯
  lines:
  - {last: 017-29a.3, translation: 14-15}
  - {last: 017-29a.5, translation: 16-17}
- first: 017-30a.2
  last: 017-30a.5
  opening: 湛湛露斯
  lines:
  - {last: 017-30a.3, translation: 21-22}
  - {last: 017-30a.5, translation: 23-24}
- first: 017-31a.2
  last: 017-31a.5
  opening: 其桐其椅
  lines:
  - {last: 017-31a.3, translation: 28-29}
  - {last: 017-31a.5, translation: 30-31}
