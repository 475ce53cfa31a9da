section: shijing-shao-nan
title:
  zh: 采蘩
translationSource: corpus/shijing/shijing014.txt
corrections:
- {segment: 002-9a.2, old: 蘩？, new: 蘩，, reason: Verse punctuation.}
- {segment: 002-9a.4, old: 之？, new: 之，, reason: Verse punctuation.}
- {segment: 002-10a.2, old: 蘩？, new: 蘩，, reason: Verse punctuation.}
- {segment: 002-10a.4, old: 之？, new: 之，, reason: Verse punctuation.}
paragraphs:
- first: 002-9a.2
  last: 002-9a.5
  opening: 于以采蘩
  lines:
  - {last: 002-9a.3, translation: 6-7}
  - {last: 002-9a.5, translation: 8-9}
- first: 002-10a.2
  last: 002-10a.5
  opening: 于以采蘩
  lines:
  - {last: 002-10a.3, translation: 13-14}
  - {last: 002-10a.5, translation: 15-16}
- first: 002-11a.2
  last: 002-11a.5
  opening: 被之僮僮
  lines:
  - {last: 002-11a.3, translation: 20-21}
  - {last: 002-11a.5, translation: 22-23}
