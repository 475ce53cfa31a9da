section: shijing-wey-feng
title:
  zh: 碩人
translationSource: corpus/shijing/shijing058.txt
corrections:
- {segment: 005-16a.7, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 005-17a.7, old: 退。, new: 退，, reason: Verse punctuation.}
translationCorrections:
- {line: 21, old: antenne, new: antennae, reason: Misspelling.}
paragraphs:
- first: 005-15a.2
  last: 005-15a.8
  opening: 碩人其頎
  lines:
  - {last: 005-15a.3, translation: 7-8}
  - {last: 005-15a.5, translation: 9-10}
  - {last: 005-15a.8, translation: 11-13}
- first: 005-16a.2
  last: 005-17a.1
  opening: 手如柔荑
  lines:
  - {last: 005-16a.3, translation: 17-18}
  - {last: 005-16a.6, translation: 19-21}
  - {last: 005-17a.1, translation: 22-23}
- first: 005-17a.2
  last: 005-18a.1
  opening: 碩人敖敖
  lines:
  - {last: 005-17a.3, translation: 27-28}
  - {last: 005-17a.6, translation: 29-32}
  - {last: 005-18a.1, translation: 33-34}
- first: 005-18a.2
  last: 005-19a.1
  opening: 河水洋洋
  lines:
  - {last: 005-18a.3, translation: 38-39}
  - {last: 005-18a.6, translation: 40-42}
  - {last: 005-19a.1, translation: 43-44}
