section: shijing-da-ya-dang
title:
  zh: 雲漢
translationSource: corpus/shijing/shijing263.txt
corrections:
- {segment: 025-49a.10, old: 秏, new: 耗, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 025-48a.4, old: 乎。, new: 乎，, reason: Verse punctuation.}
- {segment: 025-48a.8, old: 舉，, new: 舉。, reason: Verse punctuation.}
- {segment: 025-49a.9, old: 臨？, new: 臨。, reason: Verse punctuation.}
- {segment: 025-50a.3, old: 推？, new: 推。, reason: Verse punctuation.}
- {segment: 025-50a.9, old: 遺；, new: 遺。, reason: Verse punctuation.}
- {segment: 025-51a.3, old: 沮？, new: 沮。, reason: Verse punctuation.}
- {segment: 025-51a.6, old: 止。, new: 止，, reason: Verse punctuation.}
- {segment: 025-51a.9, old: 助；, new: 助。, reason: Verse punctuation.}
- {segment: 025-52a.9, old: 聞；, new: 聞。, reason: Verse punctuation.}
- {segment: 025-53a.9, old: 虞；, new: 虞。, reason: Verse punctuation.}
- {segment: 025-54a.4, old: 正。, new: 正，, reason: Verse punctuation.}
- {segment: 025-55a.5, old: 贏，, new: 贏。, reason: Verse punctuation.}
- {segment: 025-55a.6, old: 止。, new: 止，, reason: Verse punctuation.}
paragraphs:
- first: 025-48a.2
  last: 025-49a.1
  opening: 倬彼雲漢
  lines:
  - {last: 025-48a.3, translation: 8-9}
  - {last: 025-48a.5, translation: 10-11}
  - {last: 025-48a.7, translation: 12-13}
  - {last: 025-48a.8, translation: {supplied: There is no spirit to whom I have not made offerings;}}
  - {last: 025-48a.9, translation: '14'}
  - {last: 025-49a.1, translation: 15-16}
- first: 025-49a.2
  last: 025-50a.1
  opening: 旱既大甚
  lines:
  - {last: 025-49a.3, translation: 21-22}
  - {last: 025-49a.5, translation: 23-24}
  - {last: 025-49a.7, translation: 25-26}
  - {last: 025-49a.9, translation: 27-28}
  - {last: 025-50a.1, translation: 29-30}
- first: 025-50a.2
  last: 025-51a.1
  opening: 旱既太甚
  lines:
  - {last: 025-50a.3, translation: 35-36}
  - {last: 025-50a.5, translation: 37-38}
  - {last: 025-50a.7, translation: 39-40}
  - {last: 025-50a.9, translation: 41-42}
  - {last: 025-51a.1, translation: 43-44}
- first: 025-51a.2
  last: 025-52a.1
  opening: 旱既太甚
  lines:
  - {last: 025-51a.3, translation: 49-50}
  - {last: 025-51a.5, translation: 51-52}
  - {last: 025-51a.7, translation: 53-54}
  - {last: 025-51a.9, translation: 55-56}
  - {last: 025-52a.1, translation: 57-58}
- first: 025-52a.2
  last: 025-53a.1
  opening: 旱既太甚
  lines:
  - {last: 025-52a.3, translation: 63-64}
  - {last: 025-52a.5, translation: 65-66}
  - {last: 025-52a.7, translation: 67-68}
  - {last: 025-52a.9, translation: 69-70}
  - {last: 025-53a.1, translation: 71-72}
- first: 025-53a.2
  last: 025-54a.1
  opening: 旱既太甚
  lines:
  - {last: 025-53a.3, translation: 77-78}
  - {last: 025-53a.5, translation: 79-80}
  - {last: 025-53a.7, translation: 81-82}
  - {last: 025-53a.9, translation: 83-84}
  - {last: 025-54a.1, translation: 85-86}
- first: 025-54a.2
  last: 025-55a.1
  opening: 旱既太甚
  lines:
  - {last: 025-54a.3, translation: 91-92}
  - {last: 025-54a.5, translation: 93-94}
  - {last: 025-54a.7, translation: 95-96}
  - {last: 025-54a.9, translation: 97-98}
  - {last: 025-55a.1, translation: 99-100}
- first: 025-55a.2
  last: 025-56a.1
  opening: 瞻卬昊天
  lines:
  - {last: 025-55a.3, translation: 105-106}
  - {last: 025-55a.5, translation: 107-108}
  - {last: 025-55a.7, translation: 109-110}
  - {last: 025-55a.9, translation: 111-112}
  - {last: 025-56a.1, translation: 113-114}
