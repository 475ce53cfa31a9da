section: shijing-wei-feng
title:
  zh: 十畝之間
translationSource: corpus/shijing/shijing112.txt
paragraphs:
- first: 009-25a.2
  last: 009-25a.4
  opening: 十畝之間
  lines:
  - {last: 009-25a.4, translation: 6-8}
- first: 009-26a.2
  last: 009-26a.4
  opening: 十畝之外
  lines:
  - {last: 009-26a.4, translation: 12-14}
