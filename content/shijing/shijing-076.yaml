section: shijing-zheng-feng
title:
  zh: 將仲子
translationSource: corpus/shijing/shijing077.txt
corrections:
- {segment: 007-9a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 007-9a.7, old: 也；, new: 也，, reason: Verse punctuation.}
- {segment: 007-10a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 007-10a.7, old: 也；, new: 也，, reason: Verse punctuation.}
- {segment: 007-11a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 007-11a.7, old: 也；, new: 也，, reason: Verse punctuation.}
paragraphs:
- first: 007-9a.2
  last: 007-10a.1
  opening: 將仲子兮
  lines:
  - {last: 007-9a.4, translation: 7-9}
  - {last: 007-9a.6, translation: 10-11}
  - {last: 007-10a.1, translation: 12-14}
- first: 007-10a.2
  last: 007-11a.1
  opening: 將仲子兮
  lines:
  - {last: 007-10a.4, translation: 18-20}
  - {last: 007-10a.6, translation: 21-22}
  - {last: 007-11a.1, translation: 23-25}
- first: 007-11a.2
  last: 007-12a.1
  opening: 將仲子兮
  lines:
  - {last: 007-11a.4, translation: 29-31}
  - {last: 007-11a.6, translation: 32-33}
  - {last: 007-12a.1, translation: 34-36}
