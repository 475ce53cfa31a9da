section: shijing-xiao-ya-hong-yan
title:
  zh: 沔水
translationSource: corpus/shijing/shijing188.txt
paragraphs:
- first: 018-15a.2
  last: 018-16a.1
  opening: 沔彼流水
  lines:
  - {last: 018-15a.3, translation: 8-9}
  - {last: 018-15a.5, translation: 10-11}
  - {last: 018-15a.7, translation: 12-13}
  - {last: 018-16a.1, translation: 14-15}
- first: 018-16a.2
  last: 018-17a.1
  opening: 沔彼流水
  lines:
  - {last: 018-16a.3, translation: 20-21}
  - {last: 018-16a.5, translation: 22-23}
  - {last: 018-16a.7, translation: 24-25}
  - {last: 018-17a.1, translation: 26-27}
- first: 018-17a.2
  last: 018-18a.1
  opening: 鴥彼飛隼
  lines:
  - {last: 018-17a.3, translation: 32-33}
  - {last: 018-17a.5, translation: 34-35}
  - {last: 018-18a.1, translation: 36-37}
