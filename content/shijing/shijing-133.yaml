section: shijing-qin-feng
title:
  zh: 無衣
translationSource: corpus/shijing/shijing134.txt
paragraphs:
- first: 011-44a.2
  last: 011-45a.1
  opening: 豈曰無衣
  lines:
  - {last: 011-44a.3, translation: 6-7}
  - {last: 011-45a.1, translation: 8-10}
- first: 011-45a.2
  last: 011-46a.1
  opening: 豈曰無衣
  lines:
  - {last: 011-45a.3, translation: 14-15}
  - {last: 011-46a.1, translation: 16-18}
- first: 011-46a.2
  last: 011-47a.1
  opening: 豈曰無衣
  lines:
  - {last: 011-46a.3, translation: 22-23}
  - {last: 011-47a.1, translation: 24-26}
