section: shijing-xiao-ya-yu-zao
title:
  zh: 采菽
translationSource: corpus/shijing/shijing227.txt
corrections:
- {segment: 022-9a.8, old: 之，, new: 之？, reason: Verse punctuation.}
- {segment: 022-11a.6, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 022-11a.8, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 022-12a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 022-12a.6, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 022-13a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 022-13a.6, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 022-13a.8, old: 哉。, new: 哉，, reason: Verse punctuation.}
paragraphs:
- first: 022-9a.2
  last: 022-9a.9
  opening: 采菽采菽
  lines:
  - {last: 022-9a.3, translation: 8-9}
  - {last: 022-9a.5, translation: 10-11}
  - {last: 022-9a.7, translation: 12-13}
  - {last: 022-9a.9, translation: 14-16}
- first: 022-10a.2
  last: 022-10a.9
  opening: 觱沸檻泉
  lines:
  - {last: 022-10a.3, translation: 21-22}
  - {last: 022-10a.5, translation: 23-24}
  - {last: 022-10a.7, translation: 25-26}
  - {last: 022-10a.9, translation: 27-28}
- first: 022-11a.2
  last: 022-11a.9
  opening: 赤芾在股
  lines:
  - {last: 022-11a.3, translation: 33-34}
  - {last: 022-11a.5, translation: 35-36}
  - {last: 022-11a.7, translation: 37-38}
  - {last: 022-11a.9, translation: 39-40}
- first: 022-12a.2
  last: 022-12a.9
  opening: 維柞之枝
  lines:
  - {last: 022-12a.3, translation: 45-46}
  - {last: 022-12a.5, translation: 47-48}
  - {last: 022-12a.7, translation: 49-50}
  - {last: 022-12a.9, translation: 51-52}
- first: 022-13a.2
  last: 022-13a.9
  opening: 汎汎楊舟
  lines:
  - {last: 022-13a.3, translation: 57-58}
  - {last: 022-13a.5, translation: 59-60}
  - {last: 022-13a.7, translation: 61-62}
  - {last: 022-13a.9, translation: 63-64}
