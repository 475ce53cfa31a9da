section: shijing-zhou-song
title:
  zh: 絲衣
translationSource: corpus/shijing/shijing297.txt
corrections:
- {segment: 028-27a.2, old: 紑。, new: 紑，, reason: Verse punctuation.}
paragraphs:
- first: 028-27a.2
  last: 028-28a.1
  opening: 絲衣其紑
  lines:
  - {last: 028-27a.3, translation: 8-9}
  - {last: 028-27a.6, translation: 10-12}
  - {last: 028-27a.8, translation: 13-14}
  - {last: 028-28a.1, translation: 15-16}
