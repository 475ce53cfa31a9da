section: shijing-xiao-ya-yu-zao
title:
  zh: 漸漸之石
translationSource: corpus/shijing/shijing237.txt
corrections:
- {segment: 022-89a.5, old: 矣。, new: 矣？, reason: Verse punctuation.}
translationCorrections:
- {line: 21, old: wll, new: will, reason: Misspelling.}
paragraphs:
- first: 022-88a.2
  last: 022-88a.7
  opening: 漸漸之石
  lines:
  - {last: 022-88a.3, translation: 7-8}
  - {last: 022-88a.5, translation: 9-10}
  - {last: 022-88a.7, translation: 11-12}
- first: 022-89a.2
  last: 022-89a.7
  opening: 漸漸之石
  lines:
  - {last: 022-89a.3, translation: 16-17}
  - {last: 022-89a.5, translation: 18-19}
  - {last: 022-89a.7, translation: 20-21}
- first: 022-90a.2
  last: 022-90a.7
  opening: 有豕白蹢
  lines:
  - {last: 022-90a.3, translation: 25-26}
  - {last: 022-90a.5, translation: 27-28}
  - {last: 022-90a.7, translation: 29-30}
