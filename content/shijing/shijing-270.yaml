section: shijing-zhou-song
title:
  zh: 天作
translationSource: corpus/shijing/shijing275.txt
paragraphs:
- first: 026-19a.2
  last: 026-20a.1
  opening: 天作高山
  lines:
  - {last: 026-19a.3, translation: 10-11}
  - {last: 026-19a.5, translation: 12-13}
  - {last: 026-19a.7, translation: 14-15}
  - {last: 026-20a.1, translation: '16'}
