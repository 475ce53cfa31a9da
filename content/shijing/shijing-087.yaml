section: shijing-zheng-feng
title:
  zh: 褰裳
translationSource: corpus/shijing/shijing088.txt
paragraphs:
- first: 007-70a.2
  last: 007-71a.1
  opening: 子惠思我
  lines:
  - {last: 007-70a.3, translation: 7-8}
  - {last: 007-70a.5, translation: 9-10}
  - {last: 007-71a.1, translation: '11'}
- first: 007-71a.2
  last: 007-72a.1
  opening: 子惠思我
  lines:
  - {last: 007-71a.3, translation: 15-16}
  - {last: 007-71a.5, translation: 17-18}
  - {last: 007-72a.1, translation: '19'}
