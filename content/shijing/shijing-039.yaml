section: shijing-bei-feng
title:
  zh: 泉水
translationSource: corpus/shijing/shijing040.txt
corrections:
- {segment: 003-97a.2, old: 泲？, new: 泲，, reason: Verse punctuation.}
- {segment: 003-97a.3, old: 禰？, new: 禰。, reason: Verse punctuation.}
- {segment: 003-98a.2, old: 干？, new: 干，, reason: Verse punctuation.}
- {segment: 003-98a.3, old: 言？, new: 言。, reason: Verse punctuation.}
paragraphs:
- first: 003-96a.2
  last: 003-96a.7
  opening: 毖彼泉水
  lines:
  - {last: 003-96a.3, translation: 7-8}
  - {last: 003-96a.5, translation: 9-10}
  - {last: 003-96a.7, translation: 11-12}
- first: 003-97a.2
  last: 003-97a.7
  opening: 出宿于泲
  lines:
  - {last: 003-97a.3, translation: 16-17}
  - {last: 003-97a.5, translation: 18-19}
  - {last: 003-97a.7, translation: 20-21}
- first: 003-98a.2
  last: 003-99a.1
  opening: 出宿于干
  lines:
  - {last: 003-98a.3, translation: 25-26}
  - {last: 003-98a.5, translation: 27-28}
  - {last: 003-99a.1, translation: 29-30}
- first: 003-99a.2
  last: 003-100a.1
  opening: 我思肥泉
  lines:
  - {last: 003-99a.3, translation: 34-35}
  - {last: 003-99a.5, translation: 36-37}
  - {last: 003-100a.1, translation: 38-39}
