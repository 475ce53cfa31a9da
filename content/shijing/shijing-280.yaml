section: shijing-zhou-song
title:
  zh: 有瞽
translationSource: corpus/shijing/shijing285.txt
corrections:
- {segment: 027-19a.2, old: 瞽。, new: 瞽，, reason: Verse punctuation.}
paragraphs:
- first: 027-19a.2
  last: 027-20a.1
  opening: 有瞽有瞽
  lines:
  - {last: 027-19a.3, translation: 9-10}
  - {last: 027-19a.5, translation: 11-12}
  - {last: 027-19a.7, translation: 13-14}
  - {last: 027-19a.9, translation: 15-16}
  - {last: 027-19a.12, translation: 17-19}
  - {last: 027-20a.1, translation: 20-21}
