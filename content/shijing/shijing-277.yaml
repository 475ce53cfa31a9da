section: shijing-zhou-song
title:
  zh: 噫嘻
translationSource: corpus/shijing/shijing282.txt
corrections:
- {segment: 027-7a.2, old: 嘻、成王。, new: 嘻成王，, reason: Verse punctuation.}
- {segment: 027-7a.7, old: 里；, new: 里。, reason: Verse punctuation.}
paragraphs:
- first: 027-7a.2
  last: 027-8a.1
  opening: 噫嘻成王
  lines:
  - {last: 027-7a.3, translation: 8-9}
  - {last: 027-7a.5, translation: 10-11}
  - {last: 027-7a.7, translation: 12-13}
  - {last: 027-8a.1, translation: 14-15}
