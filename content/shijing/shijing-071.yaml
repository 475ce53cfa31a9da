section: shijing-wang-feng
title:
  zh: 葛藟
translationSource: corpus/shijing/shijing072.txt
corrections:
- {segment: 006-37a.6, old: 父？, new: 父，, reason: Verse punctuation.}
- {segment: 006-38a.6, old: 母？, new: 母，, reason: Verse punctuation.}
- {segment: 006-39a.6, old: 昆？, new: 昆，, reason: Verse punctuation.}
paragraphs:
- first: 006-37a.2
  last: 006-37a.7
  opening: 綿綿葛藟
  lines:
  - {last: 006-37a.3, translation: 7-8}
  - {last: 006-37a.5, translation: 9-10}
  - {last: 006-37a.7, translation: 11-12}
- first: 006-38a.2
  last: 006-39a.1
  opening: 綿綿葛藟
  lines:
  - {last: 006-38a.3, translation: 16-17}
  - {last: 006-38a.5, translation: 18-19}
  - {last: 006-39a.1, translation: 20-21}
- first: 006-39a.2
  last: 006-40a.1
  opening: 綿綿葛藟
  lines:
  - {last: 006-39a.3, translation: 25-26}
  - {last: 006-39a.5, translation: 27-28}
  - {last: 006-40a.1, translation: 29-30}
