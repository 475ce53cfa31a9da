section: shijing-zhou-song
title:
  zh: 武
translationSource: corpus/shijing/shijing290.txt
corrections:
- {segment: 027-39a.2, old: 王。, new: 王，, reason: Verse punctuation.}
- {segment: 027-39a.4, old: 王。, new: 王，, reason: Verse punctuation.}
paragraphs:
- first: 027-39a.2
  last: 027-39a.8
  opening: 於皇武王
  lines:
  - {last: 027-39a.3, translation: 9-10}
  - {last: 027-39a.5, translation: 11-12}
  - {last: 027-39a.8, translation: 13-15}
