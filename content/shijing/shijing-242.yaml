section: shijing-da-ya-wen-wang
title:
  zh: 靈臺
translationSource: corpus/shijing/shijing247.txt
corrections:
- {segment: 023-74a.4, old: 鐘。, new: 鐘，, reason: Verse punctuation.}
- {segment: 023-75a.2, old: 鐘。, new: 鐘，, reason: Verse punctuation.}
paragraphs:
- first: 023-72a.2
  last: 023-72a.7
  opening: 經始靈臺
  lines:
  - {last: 023-72a.3, translation: 9-10}
  - {last: 023-72a.5, translation: 11-12}
  - {last: 023-72a.7, translation: 13-14}
- first: 023-73a.2
  last: 023-74a.1
  opening: 王在靈囿
  lines:
  - {last: 023-73a.3, translation: 20-21}
  - {last: 023-73a.5, translation: 22-23}
  - {last: 023-74a.1, translation: 24-25}
- first: 023-74a.2
  last: 023-75a.1
  opening: 虡業維樅
  lines:
  - {last: 023-74a.3, translation: 30-31}
  - {last: 023-75a.1, translation: 32-33}
- first: 023-75a.2
  last: 023-75a.5
  opening: 於論鼓鐘
  lines:
  - {last: 023-75a.3, translation: 38-39}
  - {last: 023-75a.5, translation: 40-41}
