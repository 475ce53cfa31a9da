section: shijing-zhou-song
title:
  zh: 維清
translationSource: corpus/shijing/shijing273.txt
paragraphs:
- first: 026-11a.2
  last: 026-12a.1
  opening: 維清緝熙
  lines:
  - {last: 026-11a.4, translation: 8-10}
  - {last: 026-12a.1, translation: 11-12}
