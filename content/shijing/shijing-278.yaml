section: shijing-zhou-song
title:
  zh: 振鷺
translationSource: corpus/shijing/shijing283.txt
paragraphs:
- first: 027-11a.2
  last: 027-11a.9
  opening: 振鷺于飛
  lines:
  - {last: 027-11a.3, translation: 8-9}
  - {last: 027-11a.5, translation: 10-11}
  - {last: 027-11a.7, translation: 12-13}
  - {last: 027-11a.9, translation: 14-15}
