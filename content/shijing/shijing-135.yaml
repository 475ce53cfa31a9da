section: shijing-qin-feng
title:
  zh: 權輿
translationSource: corpus/shijing/shijing136.txt
corrections:
- {segment: 011-55a.2, old: 乎。, new: 乎，, reason: Verse punctuation.}
- {segment: 011-55a.3, old: 渠；, new: 渠，, reason: Verse punctuation.}
- {segment: 011-55a.5, old: 乎。, new: 乎，, reason: Verse punctuation.}
- {segment: 011-56a.1, old: 輿？, new: 輿。, reason: Verse punctuation.}
- {segment: 011-56a.2, old: 乎。, new: 乎，, reason: Verse punctuation.}
- {segment: 011-56a.3, old: 簋；, new: 簋，, reason: Verse punctuation.}
- {segment: 011-56a.5, old: 乎。, new: 乎，, reason: Verse punctuation.}
- {segment: 011-57a.1, old: 輿？, new: 輿。, reason: Verse punctuation.}
paragraphs:
- first: 011-55a.2
  last: 011-56a.1
  opening: 於我乎夏
  lines:
  - {last: 011-55a.4, translation: 7-8}
  - {last: 011-56a.1, translation: '9'}
- first: 011-56a.2
  last: 011-57a.1
  opening: 於我乎每
  lines:
  - {last: 011-56a.4, translation: 13-14}
  - {last: 011-57a.1, translation: '15'}
