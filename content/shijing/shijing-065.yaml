section: shijing-wang-feng
title:
  zh: 黍離
translationSource: corpus/shijing/shijing066.txt
corrections:
- {segment: 006-3a.2, old: 離。, new: 離，, reason: Verse punctuation.}
- {segment: 006-3a.3, old: 苗？, new: 苗。, reason: Verse punctuation.}
- {segment: 006-3a.7, old: 憂；, new: 憂。, reason: Verse punctuation.}
- {segment: 006-3a.9, old: 求。, new: 求？, reason: Verse punctuation.}
- {segment: 006-3a.10, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 006-4a.2, old: 離。, new: 離，, reason: Verse punctuation.}
- {segment: 006-4a.3, old: 穗？, new: 穗。, reason: Verse punctuation.}
- {segment: 006-4a.7, old: 憂；, new: 憂。, reason: Verse punctuation.}
- {segment: 006-4a.9, old: 求。, new: 求？, reason: Verse punctuation.}
- {segment: 006-4a.10, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 006-5a.2, old: 離。, new: 離，, reason: Verse punctuation.}
- {segment: 006-5a.3, old: 實？, new: 實。, reason: Verse punctuation.}
- {segment: 006-5a.7, old: 憂；, new: 憂。, reason: Verse punctuation.}
- {segment: 006-5a.9, old: 求。, new: 求？, reason: Verse punctuation.}
- {segment: 006-5a.10, old: 天。, new: 天，, reason: Verse punctuation.}
paragraphs:
- first: 006-3a.2
  last: 006-4a.1
  opening: 彼黍離離
  lines:
  - {last: 006-3a.3, translation: 7-8}
  - {last: 006-3a.5, translation: 9-10}
  - {last: 006-3a.7, translation: 11-12}
  - {last: 006-3a.9, translation: 13-14}
  - {last: 006-4a.1, translation: 15-16}
- first: 006-4a.2
  last: 006-5a.1
  opening: 彼黍離離
  lines:
  - {last: 006-4a.3, translation: 20-21}
  - {last: 006-4a.5, translation: 22-23}
  - {last: 006-4a.7, translation: 24-25}
  - {last: 006-4a.9, translation: 26-27}
  - {last: 006-5a.1, translation: 28-29}
- first: 006-5a.2
  last: 006-6a.1
  opening: 彼黍離離
  lines:
  - {last: 006-5a.3, translation: 33-34}
  - {last: 006-5a.5, translation: 35-36}
  - {last: 006-5a.7, translation: 37-38}
  - {last: 006-5a.9, translation: 39-40}
  - {last: 006-6a.1, translation: 41-42}
