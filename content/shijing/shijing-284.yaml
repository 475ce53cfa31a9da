section: shijing-zhou-song
title:
  zh: 有客
translationSource: corpus/shijing/shijing289.txt
corrections:
- {segment: 027-35a.2, old: 客。, new: 客，, reason: Verse punctuation.}
- {segment: 027-35a.4, old: 且。, new: 且，, reason: Verse punctuation.}
paragraphs:
- first: 027-35a.2
  last: 027-36a.1
  opening: 有客有客
  lines:
  - {last: 027-35a.3, translation: 9-10}
  - {last: 027-35a.5, translation: 11-12}
  - {last: 027-35a.7, translation: 13-14}
  - {last: 027-35a.9, translation: 15-16}
  - {last: 027-35a.11, translation: 17-18}
  - {last: 027-36a.1, translation: 19-20}
