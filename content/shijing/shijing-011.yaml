section: shijing-zhou-nan
title:
  zh: 麟之趾
translationSource: corpus/shijing/shijing012.txt
corrections:
- {segment: 001-65a.1, old: 兮。, new: 兮！, reason: Verse punctuation.}
- {segment: 001-66a.1, old: 兮。, new: 兮！, reason: Verse punctuation.}
- {segment: 001-67a.1, old: 兮。, new: 兮！, reason: Verse punctuation.}
paragraphs:
- first: 001-64a.2
  last: 001-65a.1
  opening: 麟之趾振
  lines:
  - {last: 001-64a.3, translation: 7-8}
  - {last: 001-65a.1, translation: '9'}
- first: 001-65a.2
  last: 001-66a.1
  opening: 麟之定振
  lines:
  - {last: 001-65a.3, translation: 13-14}
  - {last: 001-66a.1, translation: '15'}
- first: 001-66a.2
  last: 001-67a.1
  opening: 麟之角振
  lines:
  - {last: 001-66a.3, translation: 19-20}
  - {last: 001-67a.1, translation: '21'}
