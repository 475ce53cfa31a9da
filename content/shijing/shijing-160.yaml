section: shijing-bin-feng
title:
  zh: 狼跋
translationSource: corpus/shijing/shijing161.txt
paragraphs:
- first: 015-46a.2
  last: 015-47a.1
  opening: 狼跋其胡
  lines:
  - {last: 015-46a.3, translation: 7-8}
  - {last: 015-47a.1, translation: 9-10}
- first: 015-47a.2
  last: 015-48a.1
  opening: 狼疐其尾
  lines:
  - {last: 015-47a.3, translation: 14-15}
  - {last: 015-48a.1, translation: 16-17}
