section: shijing-wang-feng
title:
  zh: 大車
translationSource: corpus/shijing/shijing074.txt
corrections:
- {segment: 006-51a.4, old: 信？, new: 信，, reason: Verse punctuation.}
paragraphs:
- first: 006-49a.2
  last: 006-50a.1
  opening: 大車檻檻
  lines:
  - {last: 006-49a.3, translation: 7-8}
  - {last: 006-50a.1, translation: 9-10}
- first: 006-50a.2
  last: 006-50a.5
  opening: 大車啍啍
  lines:
  - {last: 006-50a.3, translation: 14-15}
  - {last: 006-50a.5, translation: 16-17}
- first: 006-51a.2
  last: 006-52a.1
  opening: 穀則異室
  lines:
  - {last: 006-51a.3, translation: 21-22}
  - {last: 006-52a.1, translation: 23-24}
