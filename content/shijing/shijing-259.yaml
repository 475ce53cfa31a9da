section: shijing-da-ya-dang
title:
  zh: 崧高
translationSource: corpus/shijing/shijing264.txt
corrections:
- {segment: 025-59a.4, old: 神。, new: 神，, reason: Verse punctuation.}
- {segment: 025-59a.6, old: 甫。, new: 甫，, reason: Verse punctuation.}
- {segment: 025-60a.2, old: 伯。, new: 伯，, reason: Verse punctuation.}
- {segment: 025-60a.6, old: 伯：, new: 伯，, reason: Verse punctuation.}
- {segment: 025-61a.2, old: 伯：, new: 伯，, reason: Verse punctuation.}
- {segment: 025-61a.6, old: 伯：, new: 伯，, reason: Verse punctuation.}
- {segment: 025-61a.8, old: 御：, new: 御，, reason: Verse punctuation.}
- {segment: 025-62a.7, old: 伯：, new: 伯。, reason: Verse punctuation.}
- {segment: 025-63a.3, old: 馬：, new: 馬。, reason: Verse punctuation.}
- {segment: 025-63a.8, old: 舅。, new: 舅，, reason: Verse punctuation.}
- {segment: 025-64a.6, old: 伯：, new: 伯，, reason: Verse punctuation.}
- {segment: 025-64a.7, old: 疆？, new: 疆。, reason: Verse punctuation.}
- {segment: 025-65a.2, old: 番。, new: 番，, reason: Verse punctuation.}
- {segment: 025-65a.5, old: 喜：, new: 喜，, reason: Verse punctuation.}
- {segment: 025-65a.7, old: 伯？, new: 伯，, reason: Verse punctuation.}
translationCorrections:
- {line: 26, old: neccessary, new: necessary, reason: Misspelling.}
paragraphs:
- first: 025-59a.2
  last: 025-59a.9
  opening: 崧高維嶽
  lines:
  - {last: 025-59a.3, translation: 8-9}
  - {last: 025-59a.5, translation: 10-11}
  - {last: 025-59a.7, translation: 12-13}
  - {last: 025-59a.9, translation: 14-15}
- first: 025-60a.2
  last: 025-60a.9
  opening: 亹亹申伯
  lines:
  - {last: 025-60a.3, translation: 20-21}
  - {last: 025-60a.5, translation: 22-23}
  - {last: 025-60a.7, translation: 24-25}
  - {last: 025-60a.9, translation: 26-27}
- first: 025-61a.2
  last: 025-61a.9
  opening: 王命申伯
  lines:
  - {last: 025-61a.3, translation: 32-33}
  - {last: 025-61a.5, translation: 34-35}
  - {last: 025-61a.7, translation: 36-37}
  - {last: 025-61a.9, translation: 38-39}
- first: 025-62a.2
  last: 025-62a.9
  opening: 申伯之功
  lines:
  - {last: 025-62a.3, translation: 44-45}
  - {last: 025-62a.5, translation: 46-47}
  - {last: 025-62a.7, translation: 48-49}
  - {last: 025-62a.9, translation: 50-51}
- first: 025-63a.2
  last: 025-63a.9
  opening: 王遣申伯
  lines:
  - {last: 025-63a.3, translation: 56-57}
  - {last: 025-63a.5, translation: 58-59}
  - {last: 025-63a.7, translation: 60-61}
  - {last: 025-63a.9, translation: 62-63}
- first: 025-64a.2
  last: 025-64a.9
  opening: 申伯信邁
  lines:
  - {last: 025-64a.3, translation: 68-69}
  - {last: 025-64a.5, translation: 70-71}
  - {last: 025-64a.7, translation: 72-73}
  - {last: 025-64a.9, translation: 74-75}
- first: 025-65a.2
  last: 025-66a.1
  opening: 申伯番番
  lines:
  - {last: 025-65a.4, translation: 80-82}
  - {last: 025-65a.6, translation: 83-84}
  - {last: 025-66a.1, translation: 85-87}
- first: 025-66a.2
  last: 025-67a.1
  opening: 申伯之德
  lines:
  - {last: 025-66a.3, translation: 92-93}
  - {last: 025-66a.5, translation: 94-95}
  - {last: 025-66a.7, translation: 96-97}
  - {last: 025-67a.1, translation: 98-99}
