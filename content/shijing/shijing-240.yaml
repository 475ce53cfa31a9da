section: shijing-da-ya-wen-wang
title:
  zh: 思齊
translationSource: corpus/shijing/shijing245.txt
corrections:
- {segment: 023-56a.3, old: 瑕？, new: 瑕。, reason: Verse punctuation.}
- {segment: 023-57a.1, old: 入？, new: 入。, reason: Verse punctuation.}
paragraphs:
- first: 023-53a.2
  last: 023-54a.1
  opening: 思齊大任
  lines:
  - {last: 023-53a.3, translation: 7-8}
  - {last: 023-53a.5, translation: 9-10}
  - {last: 023-54a.1, translation: 11-12}
- first: 023-54a.2
  last: 023-54a.7
  opening: 惠于宗公
  lines:
  - {last: 023-54a.4, translation: 16-18}
  - {last: 023-54a.7, translation: 19-21}
- first: 023-55a.2
  last: 023-55a.5
  opening: 雝雝在宮
  lines:
  - {last: 023-55a.3, translation: 25-26}
  - {last: 023-55a.5, translation: 27-28}
- first: 023-56a.2
  last: 023-57a.1
  opening: 肆戎疾不
  lines:
  - {last: 023-56a.3, translation: 32-33}
  - {last: 023-57a.1, translation: 34-35}
- first: 023-57a.2
  last: 023-57a.5
  opening: 肆成人有
  lines:
  - {last: 023-57a.3, translation: 39-40}
  - {last: 023-57a.5, translation: 41-42}
