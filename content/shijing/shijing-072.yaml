section: shijing-wang-feng
title:
  zh: 采葛
translationSource: corpus/shijing/shijing073.txt
corrections:
- {segment: 006-43a.1, old: 兮？, new: 兮，, reason: Verse punctuation.}
- {segment: 006-44a.2, old: 兮？, new: 兮，, reason: Verse punctuation.}
- {segment: 006-45a.2, old: 兮？, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 006-43a.1
  last: 006-44a.1
  opening: 彼采葛兮
  lines:
  - {last: 006-44a.1, translation: 7-9}
- first: 006-44a.2
  last: 006-45a.1
  opening: 彼采蕭兮
  lines:
  - {last: 006-45a.1, translation: 13-15}
- first: 006-45a.2
  last: 006-46a.1
  opening: 彼采艾兮
  lines:
  - {last: 006-46a.1, translation: 19-21}
