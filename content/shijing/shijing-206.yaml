section: shijing-xiao-ya-gu-feng
title:
  zh: 無將大車
translationSource: corpus/shijing/shijing211.txt
corrections:
- {segment: 020-47a.2, old: 車。, new: 車，, reason: Verse punctuation.}
- {segment: 020-47a.4, old: 憂。, new: 憂，, reason: Verse punctuation.}
- {segment: 020-48a.2, old: 車。, new: 車，, reason: Verse punctuation.}
- {segment: 020-48a.4, old: 憂。, new: 憂，, reason: Verse punctuation.}
- {segment: 020-49a.2, old: 車。, new: 車，, reason: Verse punctuation.}
- {segment: 020-49a.4, old: 憂。, new: 憂，, reason: Verse punctuation.}
paragraphs:
- first: 020-47a.2
  last: 020-47a.5
  opening: 無將大車
  lines:
  - {last: 020-47a.3, translation: 7-8}
  - {last: 020-47a.5, translation: 9-10}
- first: 020-48a.2
  last: 020-48a.5
  opening: 無將大車
  lines:
  - {last: 020-48a.3, translation: 14-15}
  - {last: 020-48a.5, translation: 16-17}
- first: 020-49a.2
  last: 020-49a.5
  opening: 無將大車
  lines:
  - {last: 020-49a.3, translation: 21-22}
  - {last: 020-49a.5, translation: 23-24}
