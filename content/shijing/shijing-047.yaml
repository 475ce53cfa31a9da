section: shijing-yong-feng
title:
  zh: 君子偕老
translationSource: corpus/shijing/shijing048.txt
corrections:
- {segment: 004-14a.2, old: 老。, new: 老，, reason: Verse punctuation.}
- {segment: 004-15a.1, old: 何。, new: 何？, reason: Verse punctuation.}
- {segment: 004-15a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 004-15a.9, old: 也。, new: 也？, reason: Verse punctuation.}
- {segment: 004-16a.1, old: 也。, new: 也？, reason: Verse punctuation.}
- {segment: 004-16a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 004-14a.2
  last: 004-15a.1
  opening: 君子偕老
  lines:
  - {last: 004-14a.3, translation: 7-8}
  - {last: 004-14a.6, translation: 9-11}
  - {last: 004-15a.1, translation: 12-13}
- first: 004-15a.2
  last: 004-16a.1
  opening: 玼兮玼兮
  lines:
  - {last: 004-15a.3, translation: 17-18}
  - {last: 004-15a.5, translation: 19-20}
  - {last: 004-15a.8, translation: 21-23}
  - {last: 004-16a.1, translation: 24-25}
- first: 004-16a.2
  last: 004-17a.1
  opening: 瑳兮瑳兮
  lines:
  - {last: 004-16a.3, translation: 29-30}
  - {last: 004-16a.5, translation: 31-32}
  - {last: 004-16a.7, translation: 33-34}
  - {last: 004-17a.1, translation: 35-36}
