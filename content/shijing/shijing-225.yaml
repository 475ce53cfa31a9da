section: shijing-xiao-ya-yu-zao
title:
  zh: 都人士
translationSource: corpus/shijing/shijing230.txt
corrections:
- {segment: 022-34a.6, old: 周？, new: 周，, reason: Verse punctuation.}
paragraphs:
- first: 022-34a.2
  last: 022-35a.1
  opening: 彼都人士
  lines:
  - {last: 022-34a.3, translation: 8-9}
  - {last: 022-34a.5, translation: 10-11}
  - {last: 022-35a.1, translation: 12-13}
- first: 022-35a.2
  last: 022-36a.1
  opening: 彼都人士
  lines:
  - {last: 022-35a.3, translation: 17-18}
  - {last: 022-35a.5, translation: 19-20}
  - {last: 022-36a.1, translation: 21-22}
- first: 022-36a.2
  last: 022-37a.1
  opening: 彼都人士
  lines:
  - {last: 022-36a.3, translation: 27-28}
  - {last: 022-36a.5, translation: 29-30}
  - {last: 022-37a.1, translation: 31-32}
- first: 022-37a.2
  last: 022-38a.1
  opening: 彼都人士
  lines:
  - {last: 022-37a.3, translation: 36-37}
  - {last: 022-37a.5, translation: 38-39}
  - {last: 022-38a.1, translation: 40-41}
- first: 022-38a.2
  last: 022-39a.1
  opening: 匪伊垂之
  lines:
  - {last: 022-38a.3, translation: 45-46}
  - {last: 022-38a.5, translation: 47-48}
  - {last: 022-39a.1, translation: 49-50}
