section: shijing-zhou-song
title:
  zh: 雝
translationSource: corpus/shijing/shijing287.txt
corrections:
- {segment: 027-27a.6, old: 牡。, new: 牡，, reason: Verse punctuation.}
- {segment: 027-27a.8, old: 考。, new: 考，, reason: Verse punctuation.}
paragraphs:
- first: 027-27a.2
  last: 027-28a.1
  opening: 有來雝雝
  lines:
  - {last: 027-27a.3, translation: 9-10}
  - {last: 027-27a.5, translation: 11-12}
  - {last: 027-27a.7, translation: 13-14}
  - {last: 027-27a.9, translation: 15-16}
  - {last: 027-27a.11, translation: 17-18}
  - {last: 027-27a.13, translation: 19-20}
  - {last: 027-27a.15, translation: 21-22}
  - {last: 027-28a.1, translation: 23-24}
