section: shijing-cao-feng
title:
  zh: 下泉
translationSource: corpus/shijing/shijing154.txt
paragraphs:
- first: 014-23a.2
  last: 014-24a.1
  opening: 洌彼下泉
  lines:
  - {last: 014-23a.3, translation: 7-8}
  - {last: 014-24a.1, translation: 9-10}
- first: 014-24a.2
  last: 014-25a.1
  opening: 洌彼下泉
  lines:
  - {last: 014-24a.3, translation: 14-15}
  - {last: 014-25a.1, translation: 16-17}
- first: 014-25a.2
  last: 014-26a.1
  opening: 洌彼下泉
  lines:
  - {last: 014-25a.3, translation: 21-22}
  - {last: 014-26a.1, translation: 23-24}
- first: 014-26a.2
  last: 014-26a.5
  opening: 芃芃黍苗
  lines:
  - {last: 014-26a.3, translation: 28-29}
  - {last: 014-26a.5, translation: 30-31}
