section: shijing-shao-nan
title:
  zh: 鵲巢
translationSource: corpus/shijing/shijing013.txt
paragraphs:
- first: 002-3a.2
  last: 002-3a.5
  opening: 維鵲有巢
  lines:
  - {last: 002-3a.3, translation: 7-8}
  - {last: 002-3a.5, translation: 9-10}
- first: 002-4a.2
  last: 002-4a.5
  opening: 維鵲有巢
  lines:
  - {last: 002-4a.3, translation: 14-15}
  - {last: 002-4a.5, translation: 16-17}
- first: 002-5a.2
  last: 002-5a.5
  opening: 維鵲有巢
  lines:
  - {last: 002-5a.3, translation: 21-22}
  - {last: 002-5a.5, translation: 23-24}
