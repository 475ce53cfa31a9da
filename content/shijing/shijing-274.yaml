section: shijing-zhou-song
title:
  zh: 執競
translationSource: corpus/shijing/shijing279.txt
corrections:
- {segment: 026-35a.2, old: 王。, new: 王，, reason: Verse punctuation.}
translationCorrections:
- {line: 10, old: Irresistable, new: Irresistible, reason: Misspelling.}
paragraphs:
- first: 026-35a.2
  last: 026-36a.1
  opening: 執競武王
  lines:
  - {last: 026-35a.3, translation: 9-10}
  - {last: 026-35a.5, translation: 11-12}
  - {last: 026-35a.8, translation: 13-15}
  - {last: 026-35a.11, translation: 16-18}
  - {last: 026-35a.13, translation: 19-20}
  - {last: 026-36a.1, translation: 21-22}
