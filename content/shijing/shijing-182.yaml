section: shijing-xiao-ya-hong-yan
title:
  zh: 庭燎
translationSource: corpus/shijing/shijing187.txt
corrections:
- {segment: 018-9a.3, old: 央。, new: 央，, reason: Verse punctuation.}
- {segment: 018-10a.3, old: 艾。, new: 艾，, reason: Verse punctuation.}
- {segment: 018-11a.3, old: 晨。, new: 晨，, reason: Verse punctuation.}
paragraphs:
- first: 018-9a.2
  last: 018-9a.6
  opening: 夜如何其
  lines:
  - {last: 018-9a.4, translation: 7-9}
  - {last: 018-9a.6, translation: 10-11}
- first: 018-10a.2
  last: 018-10a.6
  opening: 夜如何其
  lines:
  - {last: 018-10a.4, translation: 15-17}
  - {last: 018-10a.6, translation: 18-19}
- first: 018-11a.2
  last: 018-11a.6
  opening: 夜如何其
  lines:
  - {last: 018-11a.4, translation: 23-25}
  - {last: 018-11a.6, translation: 26-27}
