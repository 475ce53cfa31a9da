section: shijing-wey-feng
title:
  zh: 有狐
translationSource: corpus/shijing/shijing064.txt
corrections:
- {segment: 005-56a.3, old: 有彼, new: 在彼, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
- first: 005-55a.2
  last: 005-56a.1
  opening: 有狐綏綏
  lines:
  - {last: 005-55a.3, translation: 7-8}
  - {last: 005-56a.1, translation: 9-10}
- first: 005-56a.2
  last: 005-57a.1
  opening: 有狐綏綏
  lines:
  - {last: 005-56a.3, translation: 14-15}
  - {last: 005-57a.1, translation: 16-17}
- first: 005-57a.2
  last: 005-58a.1
  opening: 有狐綏綏
  lines:
  - {last: 005-57a.3, translation: 21-22}
  - {last: 005-58a.1, translation: 23-24}
