section: shijing-tang-feng
title:
  zh: 采苓
translationSource: corpus/shijing/shijing126.txt
corrections:
- {segment: 010-66a.3, old: 巔？, new: 巔。, reason: Verse punctuation.}
- {segment: 010-67a.3, old: 下？, new: 下。, reason: Verse punctuation.}
- {segment: 010-68a.3, old: 東？, new: 東。, reason: Verse punctuation.}
paragraphs:
- first: 010-66a.2
  last: 010-67a.1
  opening: 采苓采苓
  lines:
  - {last: 010-66a.3, translation: 7-8}
  - {last: 010-66a.5, translation: 9-10}
  - {last: 010-66a.7, translation: 11-12}
  - {last: 010-67a.1, translation: 13-14}
- first: 010-67a.2
  last: 010-68a.1
  opening: 采苦采苦
  lines:
  - {last: 010-67a.3, translation: 18-19}
  - {last: 010-67a.5, translation: 20-21}
  - {last: 010-67a.7, translation: 22-23}
  - {last: 010-68a.1, translation: 24-25}
- first: 010-68a.2
  last: 010-69a.1
  opening: 采葑采葑
  lines:
  - {last: 010-68a.3, translation: 29-30}
  - {last: 010-68a.5, translation: 31-32}
  - {last: 010-68a.7, translation: 33-34}
  - {last: 010-69a.1, translation: 35-36}
