section: shijing-xiao-ya-fu-tian
title:
  zh: 青蠅
translationSource: corpus/shijing/shijing224.txt
paragraphs:
- first: 021-58a.2
  last: 021-59a.1
  opening: 營營青蠅
  lines:
  - {last: 021-58a.3, translation: 7-8}
  - {last: 021-59a.1, translation: 9-10}
- first: 021-59a.2
  last: 021-60a.1
  opening: 營營青蠅
  lines:
  - {last: 021-59a.3, translation: 14-15}
  - {last: 021-60a.1, translation: 16-17}
- first: 021-60a.2
  last: 021-61a.1
  opening: 營營青蠅
  lines:
  - {last: 021-60a.3, translation: 21-22}
  - {last: 021-61a.1, translation: 23-24}
