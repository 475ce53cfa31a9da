section: shijing-zheng-feng
title:
  zh: 有女同車
translationSource: corpus/shijing/shijing084.txt
translationCorrections:
- {line: 8, old: ephermeral, new: ephemeral, reason: Misspelling.}
- {line: 17, old: ephermeral, new: ephemeral, reason: Misspelling.}
paragraphs:
- first: 007-50a.2
  last: 007-51a.1
  opening: 有女同車
  lines:
  - {last: 007-50a.3, translation: 7-8}
  - {last: 007-50a.5, translation: 9-10}
  - {last: 007-51a.1, translation: 11-12}
- first: 007-51a.2
  last: 007-52a.1
  opening: 有女同行
  lines:
  - {last: 007-51a.3, translation: 16-17}
  - {last: 007-51a.5, translation: 18-19}
  - {last: 007-52a.1, translation: 20-21}
