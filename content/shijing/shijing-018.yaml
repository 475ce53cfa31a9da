section: shijing-shao-nan
title:
  zh: 羔羊
translationSource: corpus/shijing/shijing019.txt
corrections:
- {segment: 002-39a.3, old: 紽？, new: 紽。, reason: Verse punctuation.}
- {segment: 002-40a.3, old: 緎？, new: 緎。, reason: Verse punctuation.}
- {segment: 002-41a.3, old: 總？, new: 總。, reason: Verse punctuation.}
translationCorrections:
- {line: 9, old: possesed, new: possessed, reason: Misspelling.}
paragraphs:
- first: 002-39a.2
  last: 002-40a.1
  opening: 羔羊之皮
  lines:
  - {last: 002-39a.3, translation: 6-7}
  - {last: 002-40a.1, translation: 8-9}
- first: 002-40a.2
  last: 002-40a.5
  opening: 羔羊之革
  lines:
  - {last: 002-40a.3, translation: 13-14}
  - {last: 002-40a.5, translation: 15-16}
- first: 002-41a.2
  last: 002-41a.5
  opening: 羔羊之縫
  lines:
  - {last: 002-41a.3, translation: 20-21}
  - {last: 002-41a.5, translation: 22-23}
