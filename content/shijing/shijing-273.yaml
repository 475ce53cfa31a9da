section: shijing-zhou-song
title:
  zh: 時邁
translationSource: corpus/shijing/shijing278.txt
paragraphs:
- first: 026-31a.2
  last: 026-32a.1
  opening: 時邁其邦
  lines:
  - {last: 026-31a.4, translation: 13-15}
  - {last: 026-31a.6, translation: 16-17}
  - {last: 026-31a.9, translation: 18-20}
  - {last: 026-31a.11, translation: 21-22}
  - {last: 026-31a.13, translation: 23-24}
  - {last: 026-32a.1, translation: 25-27}
