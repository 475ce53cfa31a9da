section: shijing-zhou-nan
title:
  zh: 漢廣
translationSource: corpus/shijing/shijing010.txt
corrections:
- {segment: 001-53a.2, old: 薪。, new: 薪，, reason: Verse punctuation.}
- {segment: 001-53a.4, old: 歸？, new: 歸，, reason: Verse punctuation.}
- {segment: 001-54a.2, old: 薪。, new: 薪，, reason: Verse punctuation.}
- {segment: 001-54a.4, old: 歸？, new: 歸，, reason: Verse punctuation.}
paragraphs:
- first: 001-52a.2
  last: 001-52a.9
  opening: 南有喬木
  lines:
  - {last: 001-52a.3, translation: 8-9}
  - {last: 001-52a.5, translation: 10-11}
  - {last: 001-52a.7, translation: 12-13}
  - {last: 001-52a.9, translation: 14-15}
- first: 001-53a.2
  last: 001-53a.9
  opening: 翹翹錯薪
  lines:
  - {last: 001-53a.3, translation: 19-20}
  - {last: 001-53a.5, translation: 21-22}
  - {last: 001-53a.7, translation: 23-24}
  - {last: 001-53a.9, translation: 25-26}
- first: 001-54a.2
  last: 001-54a.9
  opening: 翹翹錯薪
  lines:
  - {last: 001-54a.3, translation: 30-31}
  - {last: 001-54a.5, translation: 32-33}
  - {last: 001-54a.7, translation: 34-35}
  - {last: 001-54a.9, translation: 36-37}
