section: shijing-yong-feng
title:
  zh: 柏舟
translationSource: corpus/shijing/shijing046.txt
corrections:
- {segment: 004-4a.7, old: 只。, new: 只，, reason: Verse punctuation.}
paragraphs:
- first: 004-3a.2
  last: 004-4a.1
  opening: 汎彼柏舟
  lines:
  - {last: 004-3a.3, translation: 6-7}
  - {last: 004-3a.5, translation: 8-9}
  - {last: 004-3a.6, translation: '10'}
  - {last: 004-4a.1, translation: 11-12}
- first: 004-4a.2
  last: 004-5a.1
  opening: 汎彼柏舟
  lines:
  - {last: 004-4a.3, translation: 16-17}
  - {last: 004-4a.5, translation: 18-19}
  - {last: 004-4a.6, translation: '20'}
  - {last: 004-5a.1, translation: 21-22}
