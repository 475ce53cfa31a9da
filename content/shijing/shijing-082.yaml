section: shijing-zheng-feng
title:
  zh: 女曰雞鳴
translationSource: corpus/shijing/shijing083.txt
corrections:
- {segment: 007-44a.4, old: 「, new: '', reason: Verse punctuation.}
- {segment: 007-44a.6, old: 「, new: '', reason: Verse punctuation.}
- {segment: 007-45a.2, old: 「, new: '', reason: Verse punctuation.}
- {segment: 007-45a.7, old: 。」, new: 。, reason: Verse punctuation.}
- {segment: 007-46a.2, old: 「, new: '', reason: Verse punctuation.}
- {segment: 007-46a.7, old: 。」, new: 。, reason: Verse punctuation.}
paragraphs:
- first: 007-44a.2
  last: 007-44a.7
  opening: 女曰雞鳴
  lines:
  - {last: 007-44a.3, translation: 7-8}
  - {last: 007-44a.5, translation: 9-10}
  - {last: 007-44a.7, translation: 11-12}
- first: 007-45a.2
  last: 007-45a.7
  opening: 弋言加之
  lines:
  - {last: 007-45a.3, translation: 16-17}
  - {last: 007-45a.5, translation: 18-19}
  - {last: 007-45a.7, translation: 20-21}
- first: 007-46a.2
  last: 007-46a.7
  opening: 知子之來
  lines:
  - {last: 007-46a.3, translation: 25-26}
  - {last: 007-46a.5, translation: 27-28}
  - {last: 007-46a.7, translation: 29-30}
