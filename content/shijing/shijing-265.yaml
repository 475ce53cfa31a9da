section: shijing-da-ya-dang
title:
  zh: 召旻
translationSource: corpus/shijing/shijing270.txt
corrections:
- {segment: 025-118a.2, old: 威。, new: 威，, reason: Verse punctuation.}
- {segment: 025-119a.2, old: 罟。, new: 罟，, reason: Verse punctuation.}
- {segment: 025-120a.1, old: 邦？, new: 邦。, reason: Verse punctuation.}
- {segment: 025-120a.3, old: 玷？, new: 玷。, reason: Verse punctuation.}
- {segment: 025-121a.1, old: 貶？, new: 貶。, reason: Verse punctuation.}
- {segment: 025-123a.6, old: 矣。, new: 矣，, reason: Verse punctuation.}
- {segment: 025-124a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
translationCorrections:
- {line: 19, old: neglient, new: negligent, reason: Misspelling.}
paragraphs:
- first: 025-118a.2
  last: 025-119a.1
  opening: 旻天疾威
  lines:
  - {last: 025-118a.3, translation: 8-9}
  - {last: 025-119a.1, translation: 10-12}
- first: 025-119a.2
  last: 025-120a.1
  opening: 天降罪罟
  lines:
  - {last: 025-119a.3, translation: 17-18}
  - {last: 025-120a.1, translation: 19-21}
- first: 025-120a.2
  last: 025-121a.1
  opening: 皋皋訿訿
  lines:
  - {last: 025-120a.3, translation: 26-27}
  - {last: 025-121a.1, translation: 28-30}
- first: 025-121a.2
  last: 025-122a.1
  opening: 如彼歲旱
  lines:
  - {last: 025-121a.4, translation: 35-37}
  - {last: 025-122a.1, translation: 38-39}
- first: 025-122a.2
  last: 025-123a.1
  opening: 維昔之富
  lines:
  - {last: 025-122a.3, translation: 44-45}
  - {last: 025-122a.5, translation: 46-47}
  - {last: 025-123a.1, translation: 48-50}
- first: 025-123a.2
  last: 025-124a.1
  opening: 池之竭矣
  lines:
  - {last: 025-123a.3, translation: 55-56}
  - {last: 025-123a.5, translation: 57-58}
  - {last: 025-124a.1, translation: 59-61}
- first: 025-124a.2
  last: 025-125a.1
  opening: 昔先王受
  lines:
  - {last: 025-124a.3, translation: 66-67}
  - {last: 025-124a.5, translation: 68-69}
  - {last: 025-125a.1, translation: 70-72}
