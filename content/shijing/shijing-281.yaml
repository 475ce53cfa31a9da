section: shijing-zhou-song
title:
  zh: 潛
translationSource: corpus/shijing/shijing286.txt
corrections:
- {segment: 027-23a.2, old: 沮。, new: 沮，, reason: Verse punctuation.}
- {segment: 027-23a.3, old: 魚：, new: 魚。, reason: Verse punctuation.}
paragraphs:
- first: 027-23a.2
  last: 027-24a.1
  opening: 猗與漆沮
  lines:
  - {last: 027-23a.3, translation: 9-10}
  - {last: 027-23a.5, translation: 11-12}
  - {last: 027-24a.1, translation: 13-14}
