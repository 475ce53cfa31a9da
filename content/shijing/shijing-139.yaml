section: shijing-chen-feng
title:
  zh: 東門之池
translationSource: corpus/shijing/shijing140.txt
corrections:
- {segment: 012-22a.1, old: 歌？, new: 歌。, reason: Verse punctuation.}
- {segment: 012-23a.1, old: 語？, new: 語。, reason: Verse punctuation.}
- {segment: 012-24a.1, old: 言？, new: 言。, reason: Verse punctuation.}
paragraphs:
- first: 012-21a.2
  last: 012-22a.1
  opening: 東門之池
  lines:
  - {last: 012-21a.3, translation: 7-8}
  - {last: 012-22a.1, translation: 9-10}
- first: 012-22a.2
  last: 012-23a.1
  opening: 東門之池
  lines:
  - {last: 012-22a.3, translation: 14-15}
  - {last: 012-23a.1, translation: 16-17}
- first: 012-23a.2
  last: 012-24a.1
  opening: 東門之池
  lines:
  - {last: 012-23a.3, translation: 21-22}
  - {last: 012-24a.1, translation: 23-24}
