section: shijing-kuai-feng
title:
  zh: 隰有萇楚
translationSource: corpus/shijing/shijing149.txt
translationCorrections:
- {line: 7, old: grouds, new: grounds, reason: Misspelling.}
paragraphs:
- first: 013-15a.2
  last: 013-16a.1
  opening: 隰有萇楚
  lines:
  - {last: 013-15a.3, translation: 7-8}
  - {last: 013-16a.1, translation: 9-10}
- first: 013-16a.2
  last: 013-17a.1
  opening: 隰有萇楚
  lines:
  - {last: 013-16a.3, translation: 14-15}
  - {last: 013-17a.1, translation: 16-17}
- first: 013-17a.2
  last: 013-18a.1
  opening: 隰有萇楚
  lines:
  - {last: 013-17a.3, translation: 21-22}
  - {last: 013-18a.1, translation: 23-24}
