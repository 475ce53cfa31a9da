section: shijing-wei-feng
title:
  zh: 碩鼠
translationSource: corpus/shijing/shijing114.txt
corrections:
- {segment: 009-36a.2, old: 鼠。, new: 鼠，, reason: Verse punctuation.}
- {segment: 009-36a.8, old: 土。, new: 土，, reason: Verse punctuation.}
- {segment: 009-37a.1, old: 所？, new: 所。, reason: Verse punctuation.}
- {segment: 009-37a.2, old: 鼠。, new: 鼠，, reason: Verse punctuation.}
- {segment: 009-37a.8, old: 國。, new: 國，, reason: Verse punctuation.}
- {segment: 009-38a.1, old: 直？, new: 直。, reason: Verse punctuation.}
- {segment: 009-38a.2, old: 鼠。, new: 鼠，, reason: Verse punctuation.}
- {segment: 009-38a.8, old: 郊。, new: 郊，, reason: Verse punctuation.}
paragraphs:
- first: 009-36a.2
  last: 009-37a.1
  opening: 碩鼠碩鼠
  lines:
  - {last: 009-36a.3, translation: 7-8}
  - {last: 009-36a.5, translation: 9-10}
  - {last: 009-36a.7, translation: 11-12}
  - {last: 009-37a.1, translation: 13-14}
- first: 009-37a.2
  last: 009-38a.1
  opening: 碩鼠碩鼠
  lines:
  - {last: 009-37a.3, translation: 18-19}
  - {last: 009-37a.5, translation: 20-21}
  - {last: 009-37a.7, translation: 22-23}
  - {last: 009-38a.1, translation: 24-25}
- first: 009-38a.2
  last: 009-39a.1
  opening: 碩鼠碩鼠
  lines:
  - {last: 009-38a.3, translation: 29-30}
  - {last: 009-38a.5, translation: 31-32}
  - {last: 009-38a.7, translation: 33-34}
  - {last: 009-39a.1, translation: 35-36}
