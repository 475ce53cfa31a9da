section: shijing-tang-feng
title:
  zh: 鴇羽
translationSource: corpus/shijing/shijing122.txt
corrections:
- {segment: 010-42a.5, old: 黍；, new: 黍，, reason: Verse punctuation.}
- {segment: 010-42a.6, old: 怙。, new: 怙？, reason: Verse punctuation.}
- {segment: 010-42a.7, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 010-43a.5, old: 稷；, new: 稷，, reason: Verse punctuation.}
- {segment: 010-43a.6, old: 食。, new: 食？, reason: Verse punctuation.}
- {segment: 010-43a.7, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 010-44a.5, old: 粱；, new: 粱，, reason: Verse punctuation.}
- {segment: 010-44a.6, old: 嘗。, new: 嘗？, reason: Verse punctuation.}
- {segment: 010-44a.7, old: 天。, new: 天，, reason: Verse punctuation.}
translationCorrections:
- {line: 31, old: shalll, new: shall, reason: Misspelling.}
paragraphs:
- first: 010-42a.2
  last: 010-43a.1
  opening: 肅肅鴇羽
  lines:
  - {last: 010-42a.3, translation: 7-8}
  - {last: 010-42a.6, translation: 9-11}
  - {last: 010-43a.1, translation: 12-13}
- first: 010-43a.2
  last: 010-44a.1
  opening: 肅肅鴇翼
  lines:
  - {last: 010-43a.3, translation: 17-18}
  - {last: 010-43a.6, translation: 19-21}
  - {last: 010-44a.1, translation: 22-23}
- first: 010-44a.2
  last: 010-45a.1
  opening: 肅肅鴇行
  lines:
  - {last: 010-44a.3, translation: 27-28}
  - {last: 010-44a.6, translation: 29-31}
  - {last: 010-45a.1, translation: 32-33}
