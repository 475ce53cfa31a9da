section: shijing-bin-feng
title:
  zh: 破斧
translationSource: corpus/shijing/shijing158.txt
paragraphs:
- first: 015-28a.2
  last: 015-29a.1
  opening: 既破我斧
  lines:
  - {last: 015-28a.3, translation: 7-8}
  - {last: 015-28a.5, translation: 9-10}
  - {last: 015-29a.1, translation: 11-12}
- first: 015-29a.2
  last: 015-30a.1
  opening: 既破我斧
  lines:
  - {last: 015-29a.3, translation: 16-17}
  - {last: 015-29a.5, translation: 18-19}
  - {last: 015-30a.1, translation: 20-21}
- first: 015-30a.2
  last: 015-31a.1
  opening: 既破我斧
  lines:
  - {last: 015-30a.3, translation: 25-26}
  - {last: 015-30a.5, translation: 27-28}
  - {last: 015-31a.1, translation: 29-30}
