section: shijing-shao-nan
title:
  zh: 摽有梅
translationSource: corpus/shijing/shijing021.txt
paragraphs:
- first: 002-51a.2
  last: 002-52a.1
  opening: 摽有梅其
  lines:
  - {last: 002-51a.3, translation: 6-7}
  - {last: 002-52a.1, translation: 8-9}
- first: 002-52a.2
  last: 002-53a.1
  opening: 摽有梅其
  lines:
  - {last: 002-52a.3, translation: 13-14}
  - {last: 002-53a.1, translation: 15-16}
- first: 002-53a.2
  last: 002-54a.1
  opening: 摽有梅頃
  lines:
  - {last: 002-53a.3, translation: 20-21}
  - {last: 002-54a.1, translation: 22-23}
