section: shijing-zhou-song
title:
  zh: 豐年
translationSource: corpus/shijing/shijing284.txt
corrections:
- {segment: 027-15a.2, old: 稌。, new: 稌，, reason: Verse punctuation.}
paragraphs:
- first: 027-15a.2
  last: 027-16a.1
  opening: 豐年多黍
  lines:
  - {last: 027-15a.4, translation: 8-10}
  - {last: 027-15a.6, translation: 11-12}
  - {last: 027-16a.1, translation: 13-14}
