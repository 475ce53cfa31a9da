section: shijing-xiao-ya-yu-zao
title:
  zh: 菀柳
translationSource: corpus/shijing/shijing229.txt
corrections:
- {segment: 022-28a.2, old: 柳。, new: 柳，, reason: Verse punctuation.}
- {segment: 022-29a.2, old: 柳。, new: 柳，, reason: Verse punctuation.}
- {segment: 022-30a.2, old: 飛？, new: 飛，, reason: Verse punctuation.}
paragraphs:
- first: 022-28a.2
  last: 022-29a.1
  opening: 有菀者柳
  lines:
  - {last: 022-28a.3, translation: 7-8}
  - {last: 022-28a.5, translation: 9-10}
  - {last: 022-29a.1, translation: 11-12}
- first: 022-29a.2
  last: 022-30a.1
  opening: 有菀者柳
  lines:
  - {last: 022-29a.3, translation: 16-17}
  - {last: 022-29a.5, translation: 18-19}
  - {last: 022-30a.1, translation: 20-21}
- first: 022-30a.2
  last: 022-31a.1
  opening: 有鳥高飛
  lines:
  - {last: 022-30a.3, translation: 25-26}
  - {last: 022-30a.5, translation: 27-28}
  - {last: 022-31a.1, translation: 29-30}
