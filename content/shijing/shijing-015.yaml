section: shijing-shao-nan
title:
  zh: 采蘋
translationSource: corpus/shijing/shijing016.txt
corrections:
- {segment: 002-21a.2, old: 蘋？, new: 蘋，, reason: Verse punctuation.}
- {segment: 002-21a.4, old: 藻？, new: 藻，, reason: Verse punctuation.}
- {segment: 002-22a.2, old: 之？, new: 之，, reason: Verse punctuation.}
- {segment: 002-22a.4, old: 之？, new: 之，, reason: Verse punctuation.}
- {segment: 002-23a.2, old: 之？, new: 之，, reason: Verse punctuation.}
paragraphs:
- first: 002-21a.2
  last: 002-21a.5
  opening: 于以采蘋
  lines:
  - {last: 002-21a.3, translation: 6-7}
  - {last: 002-21a.5, translation: 8-9}
- first: 002-22a.2
  last: 002-22a.5
  opening: 于以盛之
  lines:
  - {last: 002-22a.3, translation: 13-14}
  - {last: 002-22a.5, translation: 15-16}
- first: 002-23a.2
  last: 002-23a.5
  opening: 于以奠之
  lines:
  - {last: 002-23a.3, translation: 20-21}
  - {last: 002-23a.5, translation: 22-23}
