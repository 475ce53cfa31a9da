section: shijing-zhou-song
title:
  zh: 賚
translationSource: corpus/shijing/shijing300.txt
corrections:
- {segment: 028-39a.2, old: 止。, new: 止，, reason: Verse punctuation.}
- {segment: 028-39a.4, old: 思：, new: 思，, reason: Verse punctuation.}
- {segment: 028-39a.5, old: 定，, new: 定。, reason: Verse punctuation.}
- {segment: 028-39a.6, old: 命。, new: 命，, reason: Verse punctuation.}
paragraphs:
- first: 028-39a.2
  last: 028-40a.1
  opening: 文王既勤
  lines:
  - {last: 028-39a.3, translation: 8-9}
  - {last: 028-39a.5, translation: 10-11}
  - {last: 028-40a.1, translation: 12-13}
