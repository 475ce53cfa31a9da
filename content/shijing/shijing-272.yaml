section: shijing-zhou-song
title:
  zh: 我將
translationSource: corpus/shijing/shijing277.txt
corrections:
- {segment: 026-27a.7, old: 王。, new: 王，, reason: Verse punctuation.}
- {segment: 026-27a.10, old: 威。, new: 威，, reason: Verse punctuation.}
translationCorrections:
- {line: 14, old: hte, new: the, reason: Misspelling.}
paragraphs:
- first: 026-27a.2
  last: 026-28a.1
  opening: 我將我享
  lines:
  - {last: 026-27a.4, translation: 10-12}
  - {last: 026-27a.6, translation: 13-14}
  - {last: 026-27a.8, translation: 15-16}
  - {last: 026-28a.1, translation: 17-19}
