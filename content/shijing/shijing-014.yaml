section: shijing-shao-nan
title:
  zh: 草蟲
translationSource: corpus/shijing/shijing015.txt
paragraphs:
- first: 002-15a.2
  last: 002-16a.1
  opening: 喓喓草蟲
  lines:
  - {last: 002-15a.3, translation: 6-7}
  - {last: 002-15a.5, translation: 8-9}
  - {last: 002-16a.1, translation: 10-12}
- first: 002-16a.2
  last: 002-17a.1
  opening: 陟彼南山
  lines:
  - {last: 002-16a.3, translation: 16-17}
  - {last: 002-16a.5, translation: 18-19}
  - {last: 002-17a.1, translation: 20-22}
- first: 002-17a.2
  last: 002-18a.1
  opening: 陟彼南山
  lines:
  - {last: 002-17a.3, translation: 26-27}
  - {last: 002-17a.5, translation: 28-29}
  - {last: 002-18a.1, translation: 30-32}
