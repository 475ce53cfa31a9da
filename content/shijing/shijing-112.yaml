section: shijing-wei-feng
title:
  zh: 伐檀
translationSource: corpus/shijing/shijing113.txt
corrections:
- {segment: 009-30a.3, old: 兮；, new: 兮，, reason: Verse punctuation.}
- {segment: 009-31a.3, old: 兮；, new: 兮，, reason: Verse punctuation.}
- {segment: 009-32a.3, old: 兮；, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 009-30a.2
  last: 009-31a.1
  opening: 坎坎伐檀
  lines:
  - {last: 009-30a.4, translation: 7-9}
  - {last: 009-30a.6, translation: 10-11}
  - {last: 009-30a.8, translation: 12-13}
  - {last: 009-31a.1, translation: 14-15}
- first: 009-31a.2
  last: 009-32a.1
  opening: 坎坎伐輻
  lines:
  - {last: 009-31a.4, translation: 19-21}
  - {last: 009-31a.6, translation: 22-23}
  - {last: 009-31a.8, translation: 24-25}
  - {last: 009-32a.1, translation: 26-27}
- first: 009-32a.2
  last: 009-33a.1
  opening: 坎坎伐輪
  lines:
  - {last: 009-32a.4, translation: 31-33}
  - {last: 009-32a.6, translation: 34-35}
  - {last: 009-32a.8, translation: 36-37}
  - {last: 009-33a.1, translation: 38-39}
