section: shijing-bin-feng
title:
  zh: 鴟鴞
translationSource: corpus/shijing/shijing156.txt
corrections:
- {segment: 015-14a.2, old: 鴞。, new: 鴞，, reason: Verse punctuation.}
- {segment: 015-14a.4, old: 室，, new: 室。, reason: Verse punctuation.}
- {segment: 015-15a.2, old: 雨；, new: 雨，, reason: Verse punctuation.}
- {segment: 015-16a.3, old: 荼，, new: 荼。, reason: Verse punctuation.}
paragraphs:
- first: 015-14a.2
  last: 015-14a.6
  opening: 鴟鴞鴟鴞
  lines:
  - {last: 015-14a.4, translation: 7-9}
  - {last: 015-14a.6, translation: 10-11}
- first: 015-15a.2
  last: 015-15a.6
  opening: 迨天之未
  lines:
  - {last: 015-15a.4, translation: 15-17}
  - {last: 015-15a.6, translation: 18-19}
- first: 015-16a.2
  last: 015-17a.1
  opening: 予手拮据
  lines:
  - {last: 015-16a.3, translation: 23-24}
  - {last: 015-16a.5, translation: 25-26}
  - {last: 015-17a.1, translation: '27'}
- first: 015-17a.2
  last: 015-18a.1
  opening: 予羽譙譙
  lines:
  - {last: 015-17a.3, translation: 31-32}
  - {last: 015-17a.5, translation: 33-34}
  - {last: 015-18a.1, translation: '35'}
