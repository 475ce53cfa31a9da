section: shijing-qi-feng
title:
  zh: 雞鳴
translationSource: corpus/shijing/shijing097.txt
corrections:
- {segment: 008-3a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
- {segment: 008-3a.4, old: 「, new: '', reason: Verse punctuation.}
- {segment: 008-3a.5, old: 。」, new: 。, reason: Verse punctuation.}
- {segment: 008-4a.2, old: 「, new: '', reason: Verse punctuation.}
- {segment: 008-4a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
- {segment: 008-4a.4, old: 「, new: '', reason: Verse punctuation.}
- {segment: 008-4a.5, old: 。」, new: 。, reason: Verse punctuation.}
- {segment: 008-5a.2, old: 「, new: '', reason: Verse punctuation.}
- {segment: 008-5a.3, old: 夢？, new: 夢。, reason: Verse punctuation.}
- {segment: 008-6a.1, old: 憎？」, new: 憎。, reason: Verse punctuation.}
paragraphs:
- first: 008-3a.2
  last: 008-3a.5
  opening: 雞既鳴矣
  lines:
  - {last: 008-3a.3, translation: 7-8}
  - {last: 008-3a.5, translation: 9-10}
- first: 008-4a.2
  last: 008-4a.5
  opening: 東方明矣
  lines:
  - {last: 008-4a.3, translation: 14-15}
  - {last: 008-4a.5, translation: 16-17}
- first: 008-5a.2
  last: 008-6a.1
  opening: 蟲飛薨薨
  lines:
  - {last: 008-5a.3, translation: 21-22}
  - {last: 008-6a.1, translation: 23-24}
