section: shijing-da-ya-sheng-min
title:
  zh: 公劉
translationSource: corpus/shijing/shijing255.txt
corrections:
- {segment: 024-49a.6, old: 迺覯, new: 乃覯, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 024-50a.6, old: 迺依, new: 乃依, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 024-50a.7, old: 迺造, new: 乃造, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 024-52a.10, old: 迺密, new: 乃密, reason: 'Received reading, as in siku-shijing.'}
- {segment: 024-47a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
- {segment: 024-47a.7, old: 囊。, new: 囊，, reason: Verse punctuation.}
- {segment: 024-48a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
- {segment: 024-49a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
- {segment: 024-49a.9, old: 旅，, new: 旅。, reason: Verse punctuation.}
- {segment: 024-50a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
- {segment: 024-50a.8, old: 牢；, new: 牢，, reason: Verse punctuation.}
- {segment: 024-51a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
- {segment: 024-51a.5, old: 陽。, new: 陽，, reason: Verse punctuation.}
- {segment: 024-51a.6, old: 泉；, new: 泉。, reason: Verse punctuation.}
- {segment: 024-51a.8, old: 原。, new: 原，, reason: Verse punctuation.}
- {segment: 024-51a.9, old: 糧；, new: 糧。, reason: Verse punctuation.}
- {segment: 024-52a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
- {segment: 024-52a.7, old: 有，, new: 有。, reason: Verse punctuation.}
translationCorrections:
- {line: 82, old: boudaries, new: boundaries, reason: Misspelling.}
paragraphs:
- first: 024-47a.2
  last: 024-48a.1
  opening: 篤公劉匪
  lines:
  - {last: 024-47a.3, translation: 8-9}
  - {last: 024-47a.5, translation: 10-11}
  - {last: 024-47a.8, translation: 12-14}
  - {last: 024-48a.1, translation: 15-17}
- first: 024-48a.2
  last: 024-49a.1
  opening: 篤公劉于
  lines:
  - {last: 024-48a.3, translation: 22-23}
  - {last: 024-48a.6, translation: 24-26}
  - {last: 024-48a.8, translation: 27-28}
  - {last: 024-49a.1, translation: 29-31}
- first: 024-49a.2
  last: 024-49a.11
  opening: 篤公劉逝
  lines:
  - {last: 024-49a.4, translation: 36-38}
  - {last: 024-49a.6, translation: 39-40}
  - {last: 024-49a.9, translation: 41-43}
  - {last: 024-49a.11, translation: 44-45}
- first: 024-50a.2
  last: 024-50a.11
  opening: 篤公劉于
  lines:
  - {last: 024-50a.3, translation: 50-51}
  - {last: 024-50a.6, translation: 52-54}
  - {last: 024-50a.9, translation: 55-57}
  - {last: 024-50a.11, translation: 58-59}
- first: 024-51a.2
  last: 024-52a.1
  opening: 篤公劉既
  lines:
  - {last: 024-51a.3, translation: 64-65}
  - {last: 024-51a.6, translation: 66-68}
  - {last: 024-51a.9, translation: 69-71}
  - {last: 024-52a.1, translation: 72-73}
- first: 024-52a.2
  last: 024-53a.1
  opening: 篤公劉于
  lines:
  - {last: 024-52a.3, translation: 78-79}
  - {last: 024-52a.5, translation: 80-81}
  - {last: 024-52a.7, translation: 82-83}
  - {last: 024-52a.9, translation: 84-85}
  - {last: 024-53a.1, translation: 86-87}
