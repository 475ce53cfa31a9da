section: shijing-qi-feng
title:
  zh: 載驅
translationSource: corpus/shijing/shijing106.txt
paragraphs:
- first: 008-57a.2
  last: 008-57a.5
  opening: 載驅薄薄
  lines:
  - {last: 008-57a.3, translation: 7-8}
  - {last: 008-57a.5, translation: 9-10}
- first: 008-58a.2
  last: 008-58a.5
  opening: 四驪濟濟
  lines:
  - {last: 008-58a.3, translation: 14-15}
  - {last: 008-58a.5, translation: 16-17}
- first: 008-59a.2
  last: 008-59a.5
  opening: 汶水湯湯
  lines:
  - {last: 008-59a.3, translation: 21-22}
  - {last: 008-59a.5, translation: 23-24}
- first: 008-60a.2
  last: 008-60a.5
  opening: 汶水滔滔
  lines:
  - {last: 008-60a.3, translation: 28-29}
  - {last: 008-60a.5, translation: 30-31}
