section: shijing-bei-feng
title:
  zh: 北風
translationSource: corpus/shijing/shijing042.txt
corrections:
- {segment: 003-109a.6, old: 邪？, new: 邪，, reason: Verse punctuation.}
- {segment: 003-110a.6, old: 邪？, new: 邪，, reason: Verse punctuation.}
- {segment: 003-111a.6, old: 邪？, new: 邪，, reason: Verse punctuation.}
paragraphs:
- first: 003-109a.2
  last: 003-110a.1
  opening: 北風其涼
  lines:
  - {last: 003-109a.3, translation: 7-8}
  - {last: 003-109a.5, translation: 9-10}
  - {last: 003-110a.1, translation: 11-12}
- first: 003-110a.2
  last: 003-111a.1
  opening: 北風其喈
  lines:
  - {last: 003-110a.3, translation: 16-17}
  - {last: 003-110a.5, translation: 18-19}
  - {last: 003-111a.1, translation: 20-21}
- first: 003-111a.2
  last: 003-112a.1
  opening: 莫赤匪狐
  lines:
  - {last: 003-111a.3, translation: 25-26}
  - {last: 003-111a.5, translation: 27-28}
  - {last: 003-112a.1, translation: 29-30}
