section: shijing-xiao-ya-lu-ming
title:
  zh: 四牡
translationSource: corpus/shijing/shijing163.txt
paragraphs:
- first: 016-9a.2
  last: 016-10a.1
  opening: 四牡騑騑
  lines:
  - {last: 016-9a.2, translation: 7-8}
  - {last: 016-10a.1, translation: 9-11}
- first: 016-10a.2
  last: 016-11a.1
  opening: 四牡騑騑
  lines:
  - {last: 016-10a.3, translation: 15-16}
  - {last: 016-11a.1, translation: 17-19}
- first: 016-11a.2
  last: 016-12a.1
  opening: 翩翩者鵻
  lines:
  - {last: 016-11a.4, translation: 23-25}
  - {last: 016-12a.1, translation: 26-27}
- first: 016-12a.2
  last: 016-13a.1
  opening: 翩翩者鵻
  lines:
  - {last: 016-12a.4, translation: 31-33}
  - {last: 016-13a.1, translation: 34-35}
- first: 016-13a.2
  last: 016-14a.1
  opening: 駕彼四駱
  lines:
  - {last: 016-13a.3, translation: 39-40}
  - {last: 016-14a.1, translation: 41-43}
