section: shijing-zhou-song
title:
  zh: 酌
translationSource: corpus/shijing/shijing298.txt
corrections:
- {segment: 028-31a.2, old: 師。, new: 師，, reason: Verse punctuation.}
- {segment: 028-31a.7, old: 造；, new: 造。, reason: Verse punctuation.}
- {segment: 028-31a.9, old: 公，, new: 公, reason: Verse punctuation.}
paragraphs:
- first: 028-31a.2
  last: 028-32a.1
  opening: 於鑠王師
  lines:
  - {last: 028-31a.3, translation: 9-10}
  - {last: 028-31a.5, translation: 11-12}
  - {last: 028-31a.7, translation: 13-14}
  - {last: 028-32a.1, translation: 15-16}
