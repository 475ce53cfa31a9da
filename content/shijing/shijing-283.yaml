section: shijing-zhou-song
title:
  zh: 載見
translationSource: corpus/shijing/shijing288.txt
corrections:
- {segment: 027-31a.3, old: 章：, new: 章。, reason: Verse punctuation.}
- {segment: 027-31a.12, old: 祜。, new: 祜，, reason: Verse punctuation.}
- {segment: 027-31a.13, old: 公，, new: 公。, reason: Verse punctuation.}
translationCorrections:
- {line: 11, old: dargon, new: dragon, reason: Misspelling.}
- {line: 16, old: hisi, new: his, reason: Misspelling.}
paragraphs:
- first: 027-31a.2
  last: 027-32a.1
  opening: 載見辟王
  lines:
  - {last: 027-31a.3, translation: 9-10}
  - {last: 027-31a.5, translation: 11-12}
  - {last: 027-31a.7, translation: 13-14}
  - {last: 027-31a.9, translation: 15-16}
  - {last: 027-31a.11, translation: 17-18}
  - {last: 027-31a.13, translation: 19-20}
  - {last: 027-32a.1, translation: 21-22}
