section: shijing-bei-feng
title:
  zh: 日月
translationSource: corpus/shijing/shijing030.txt
corrections:
- {segment: 003-25a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
- {segment: 003-25a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 003-26a.1, old: 顧。, new: 顧？, reason: Verse punctuation.}
- {segment: 003-26a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
- {segment: 003-26a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 003-27a.1, old: 報。, new: 報？, reason: Verse punctuation.}
- {segment: 003-27a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
- {segment: 003-27a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 003-28a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
- {segment: 003-28a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 003-25a.2
  last: 003-26a.1
  opening: 日居月諸
  lines:
  - {last: 003-25a.3, translation: 7-8}
  - {last: 003-25a.5, translation: 9-10}
  - {last: 003-26a.1, translation: 11-12}
- first: 003-26a.2
  last: 003-27a.1
  opening: 日居月諸
  lines:
  - {last: 003-26a.3, translation: 16-17}
  - {last: 003-26a.5, translation: 18-19}
  - {last: 003-27a.1, translation: 20-21}
- first: 003-27a.2
  last: 003-28a.1
  opening: 日居月諸
  lines:
  - {last: 003-27a.3, translation: 25-26}
  - {last: 003-27a.5, translation: 27-28}
  - {last: 003-28a.1, translation: 29-30}
- first: 003-28a.2
  last: 003-29a.1
  opening: 日居月諸
  lines:
  - {last: 003-28a.3, translation: 34-35}
  - {last: 003-28a.5, translation: 36-37}
  - {last: 003-29a.1, translation: 38-39}
