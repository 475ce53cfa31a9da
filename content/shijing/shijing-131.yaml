section: shijing-qin-feng
title:
  zh: 黃鳥
translationSource: corpus/shijing/shijing132.txt
corrections:
- {segment: 011-32a.6, old: 息。, new: 息，, reason: Verse punctuation.}
- {segment: 011-33a.6, old: 行。, new: 行，, reason: Verse punctuation.}
- {segment: 011-34a.6, old: 虎。, new: 虎，, reason: Verse punctuation.}
paragraphs:
- first: 011-32a.2
  last: 011-33a.1
  opening: 交交黃鳥
  lines:
  - {last: 011-32a.3, translation: 9-10}
  - {last: 011-32a.5, translation: 11-12}
  - {last: 011-32a.7, translation: 13-14}
  - {last: 011-32a.9, translation: 15-16}
  - {last: 011-32a.11, translation: 17-18}
  - {last: 011-33a.1, translation: 19-20}
- first: 011-33a.2
  last: 011-34a.1
  opening: 交交黃鳥
  lines:
  - {last: 011-33a.3, translation: 27-28}
  - {last: 011-33a.5, translation: 29-30}
  - {last: 011-33a.7, translation: 31-32}
  - {last: 011-33a.9, translation: 33-34}
  - {last: 011-33a.11, translation: 35-36}
  - {last: 011-34a.1, translation: 37-38}
- first: 011-34a.2
  last: 011-35a.1
  opening: 交交黃鳥
  lines:
  - {last: 011-34a.3, translation: 45-46}
  - {last: 011-34a.5, translation: 47-48}
  - {last: 011-34a.7, translation: 49-50}
  - {last: 011-34a.9, translation: 51-52}
  - {last: 011-34a.11, translation: 53-54}
  - {last: 011-35a.1, translation: 55-56}
