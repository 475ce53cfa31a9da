section: shijing-zhou-song
title:
  zh: 般
translationSource: corpus/shijing/shijing301.txt
corrections:
- {segment: 028-43a.2, old: 周。, new: 周，, reason: Verse punctuation.}
- {segment: 028-43a.4, old: 嶽；, new: 嶽，, reason: Verse punctuation.}
paragraphs:
- first: 028-43a.2
  last: 028-44a.1
  opening: 於皇時周
  lines:
  - {last: 028-43a.5, translation: 8-11}
  - {last: 028-44a.1, translation: 12-14}
