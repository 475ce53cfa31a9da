section: shijing-tang-feng
title:
  zh: 羔裘
translationSource: corpus/shijing/shijing121.txt
corrections:
- {segment: 010-37a.2, old: 袪。, new: 袪，, reason: Verse punctuation.}
- {segment: 010-38a.2, old: 褎。, new: 褎，, reason: Verse punctuation.}
paragraphs:
- first: 010-37a.2
  last: 010-38a.1
  opening: 羔裘豹袪
  lines:
  - {last: 010-37a.3, translation: 5-6}
  - {last: 010-38a.1, translation: 7-8}
- first: 010-38a.2
  last: 010-39a.1
  opening: 羔裘豹褎
  lines:
  - {last: 010-38a.3, translation: 12-13}
  - {last: 010-39a.1, translation: 14-15}
