section: shijing-zhou-nan
title:
  zh: 樛木
translationSource: corpus/shijing/shijing005.txt
corrections:
- {segment: 001-22a.3, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 001-23a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 001-24a.4, old: 子。, new: 子，, reason: Verse punctuation.}
translationCorrections:
- {line: 9, old: doliches, new: dolichos, reason: Misspelling.}
paragraphs:
- first: 001-22a.1
  last: 001-22a.4
  opening: 南有樛木
  lines:
  - {last: 001-22a.2, translation: 8-9}
  - {last: 001-22a.4, translation: 10-11}
- first: 001-23a.2
  last: 001-23a.5
  opening: 南有樛木
  lines:
  - {last: 001-23a.3, translation: 15-16}
  - {last: 001-23a.5, translation: 17-18}
- first: 001-24a.2
  last: 001-24a.5
  opening: 南有樛木
  lines:
  - {last: 001-24a.3, translation: 22-23}
  - {last: 001-24a.5, translation: 24-25}
