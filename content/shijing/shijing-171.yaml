section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 南有嘉魚
translationSource: corpus/shijing/shijing175.txt
paragraphs:
- first: 017-3a.2
  last: 017-3a.5
  opening: 南有嘉魚
  lines:
  - {last: 017-3a.3, translation: 7-8}
  - {last: 017-3a.5, translation: 9-10}
- first: 017-4a.2
  last: 017-4a.5
  opening: 南有嘉魚
  lines:
  - {last: 017-4a.3, translation: 14-15}
  - {last: 017-4a.5, translation: 16-17}
- first: 017-5a.2
  last: 017-5a.5
  opening: 南有樛木
  lines:
  - {last: 017-5a.3, translation: 21-22}
  - {last: 017-5a.5, translation: 23-24}
- first: 017-6a.2
  last: 017-6a.5
  opening: 翩翩者鵻
  lines:
  - {last: 017-6a.3, translation: 28-29}
  - {last: 017-6a.5, translation: 30-31}
