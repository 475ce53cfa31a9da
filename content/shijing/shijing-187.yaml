section: shijing-xiao-ya-hong-yan
title:
  zh: 黃鳥
translationSource: corpus/shijing/shijing192.txt
corrections:
- {segment: 018-39a.3, old: 于穀, new: 于榖, reason: 'The paper mulberry is 榖, as in poem 184; 穀 is grain.'}
- {segment: 018-39a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
- {segment: 018-40a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
- {segment: 018-41a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
retained:
- {segment: 018-39a.6, text: 不我肯穀, reason: 穀 "treat well" is the word; 榖 in the witnesses is a graphic confusion.}
paragraphs:
- first: 018-39a.2
  last: 018-40a.1
  opening: 黃鳥黃鳥
  lines:
  - {last: 018-39a.4, translation: 7-9}
  - {last: 018-39a.6, translation: 10-11}
  - {last: 018-40a.1, translation: 12-13}
- first: 018-40a.2
  last: 018-41a.1
  opening: 黃鳥黃鳥
  lines:
  - {last: 018-40a.4, translation: 18-20}
  - {last: 018-40a.6, translation: 21-22}
  - {last: 018-41a.1, translation: 23-24}
- first: 018-41a.2
  last: 018-42a.1
  opening: 黃鳥黃鳥
  lines:
  - {last: 018-41a.4, translation: 29-31}
  - {last: 018-41a.6, translation: 32-33}
  - {last: 018-42a.1, translation: 34-35}
