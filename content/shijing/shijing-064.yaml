section: shijing-wey-feng
title:
  zh: 木瓜
translationSource: corpus/shijing/shijing065.txt
paragraphs:
- first: 005-61a.2
  last: 005-61a.5
  opening: 投我以木
  lines:
  - {last: 005-61a.3, translation: 8-9}
  - {last: 005-61a.5, translation: 10-11}
- first: 005-62a.2
  last: 005-62a.5
  opening: 投我以木
  lines:
  - {last: 005-62a.3, translation: 15-16}
  - {last: 005-62a.5, translation: 17-18}
- first: 005-63a.2
  last: 005-63a.5
  opening: 投我以木
  lines:
  - {last: 005-63a.3, translation: 22-23}
  - {last: 005-63a.5, translation: 24-25}
