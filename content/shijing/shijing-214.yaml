section: shijing-xiao-ya-fu-tian
title:
  zh: 裳裳者華
translationSource: corpus/shijing/shijing219.txt
paragraphs:
- first: 021-23a.2
  last: 021-23a.7
  opening: 裳裳者華
  lines:
  - {last: 021-23a.3, translation: 7-8}
  - {last: 021-23a.5, translation: 9-10}
  - {last: 021-23a.7, translation: 11-12}
- first: 021-24a.2
  last: 021-24a.7
  opening: 裳裳者華
  lines:
  - {last: 021-24a.3, translation: 16-17}
  - {last: 021-24a.5, translation: 18-19}
  - {last: 021-24a.7, translation: 20-21}
- first: 021-25a.2
  last: 021-25a.7
  opening: 裳裳者華
  lines:
  - {last: 021-25a.3, translation: 25-26}
  - {last: 021-25a.5, translation: 27-28}
  - {last: 021-25a.7, translation: 29-30}
- first: 021-26a.2
  last: 021-26a.7
  opening: 左之左之
  lines:
  - {last: 021-26a.3, translation: 34-35}
  - {last: 021-26a.5, translation: 36-37}
  - {last: 021-26a.7, translation: 38-39}
