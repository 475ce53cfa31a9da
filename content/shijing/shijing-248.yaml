section: shijing-da-ya-sheng-min
title:
  zh: 鳧鷖
translationSource: corpus/shijing/shijing253.txt
corrections:
- {segment: 024-32a.2, old: 涇。, new: 涇，, reason: Verse punctuation.}
- {segment: 024-33a.2, old: 沙。, new: 沙，, reason: Verse punctuation.}
- {segment: 024-34a.2, old: 渚。, new: 渚，, reason: Verse punctuation.}
- {segment: 024-35a.2, old: 潀。, new: 潀，, reason: Verse punctuation.}
- {segment: 024-36a.2, old: 亹。, new: 亹，, reason: Verse punctuation.}
paragraphs:
- first: 024-32a.2
  last: 024-33a.1
  opening: 鳧鷖在涇
  lines:
  - {last: 024-32a.3, translation: 7-8}
  - {last: 024-32a.5, translation: 9-10}
  - {last: 024-33a.1, translation: 11-12}
- first: 024-33a.2
  last: 024-34a.1
  opening: 鳧鷖在沙
  lines:
  - {last: 024-33a.3, translation: 16-17}
  - {last: 024-33a.5, translation: 18-19}
  - {last: 024-34a.1, translation: 20-21}
- first: 024-34a.2
  last: 024-35a.1
  opening: 鳧鷖在渚
  lines:
  - {last: 024-34a.3, translation: 25-26}
  - {last: 024-34a.5, translation: 27-28}
  - {last: 024-35a.1, translation: 29-30}
- first: 024-35a.2
  last: 024-36a.1
  opening: 鳧鷖在潀
  lines:
  - {last: 024-35a.3, translation: 34-35}
  - {last: 024-35a.5, translation: 36-37}
  - {last: 024-36a.1, translation: 38-39}
- first: 024-36a.2
  last: 024-37a.1
  opening: 鳧鷖在亹
  lines:
  - {last: 024-36a.3, translation: 43-44}
  - {last: 024-36a.5, translation: 45-46}
  - {last: 024-37a.1, translation: 47-48}
