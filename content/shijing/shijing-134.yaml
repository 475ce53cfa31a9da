section: shijing-qin-feng
title:
  zh: 渭陽
translationSource: corpus/shijing/shijing135.txt
paragraphs:
- first: 011-50a.2
  last: 011-50a.5
  opening: 我送舅氏
  lines:
  - {last: 011-50a.3, translation: 7-8}
  - {last: 011-50a.5, translation: 9-10}
- first: 011-51a.2
  last: 011-51a.5
  opening: 我送舅氏
  lines:
  - {last: 011-51a.3, translation: 14-15}
  - {last: 011-51a.5, translation: 16-17}
