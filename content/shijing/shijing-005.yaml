section: shijing-zhou-nan
title:
  zh: 螽斯
translationSource: corpus/shijing/shijing006.txt
translationCorrections:
- {line: 17, old: descendents, new: descendants, reason: Misspelling.}
- {line: 24, old: descendents, new: descendants, reason: Misspelling.}
paragraphs:
- first: 001-28a.1
  last: 001-29a.1
  opening: 螽斯羽詵
  lines:
  - {last: 001-28a.2, translation: 8-9}
  - {last: 001-29a.1, translation: 10-11}
- first: 001-29a.2
  last: 001-29a.4
  opening: 螽斯羽薨
  lines:
  - {last: 001-29a.3, translation: 15-16}
  - {last: 001-29a.4, translation: 17-18}
- first: 001-30a.2
  last: 001-31a.1
  opening: 螽斯羽揖
  lines:
  - {last: 001-30a.3, translation: 22-23}
  - {last: 001-31a.1, translation: 24-25}
