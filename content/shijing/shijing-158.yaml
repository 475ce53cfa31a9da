section: shijing-bin-feng
title:
  zh: 伐柯
translationSource: corpus/shijing/shijing159.txt
corrections:
- {segment: 015-35a.2, old: 柯。, new: 柯，, reason: Verse punctuation.}
paragraphs:
- first: 015-34a.2
  last: 015-34a.5
  opening: 伐柯如何
  lines:
  - {last: 015-34a.3, translation: 7-8}
  - {last: 015-34a.5, translation: 9-10}
- first: 015-35a.2
  last: 015-35a.5
  opening: 伐柯伐柯
  lines:
  - {last: 015-35a.3, translation: 14-15}
  - {last: 015-35a.5, translation: 16-17}
