section: shijing-xiao-ya-yu-zao
title:
  zh: 苕之華
translationSource: corpus/shijing/shijing238.txt
paragraphs:
- first: 022-94a.2
  last: 022-94a.5
  opening: 苕之華芸
  lines:
  - {last: 022-94a.3, translation: 7-8}
  - {last: 022-94a.5, translation: 9-10}
- first: 022-95a.2
  last: 022-96a.1
  opening: 苕之華其
  lines:
  - {last: 022-95a.3, translation: 14-15}
  - {last: 022-96a.1, translation: 16-17}
- first: 022-96a.2
  last: 022-97a.1
  opening: 牂羊墳首
  lines:
  - {last: 022-96a.3, translation: 21-22}
  - {last: 022-97a.1, translation: 23-24}
