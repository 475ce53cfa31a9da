section: shijing-qi-feng
title:
  zh: 敝笱
translationSource: corpus/shijing/shijing105.txt
paragraphs:
- first: 008-51a.2
  last: 008-52a.1
  opening: 敝笱在梁
  lines:
  - {last: 008-51a.3, translation: 7-8}
  - {last: 008-52a.1, translation: 9-10}
- first: 008-52a.2
  last: 008-53a.1
  opening: 敝笱在梁
  lines:
  - {last: 008-52a.3, translation: 14-15}
  - {last: 008-53a.1, translation: 16-17}
- first: 008-53a.2
  last: 008-54a.1
  opening: 敝笱在梁
  lines:
  - {last: 008-53a.3, translation: 21-22}
  - {last: 008-54a.1, translation: 23-24}
