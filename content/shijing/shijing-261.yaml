section: shijing-da-ya-dang
title:
  zh: 韓奕
translationSource: corpus/shijing/shijing266.txt
corrections:
- {segment: 025-86a.11, old: 藉, new: 籍, reason: 'Received reading, as in siku-shijing.'}
- {segment: 025-81a.3, old: 之。, new: 之，, reason: Verse punctuation.}
- {segment: 025-81a.6, old: 之：, new: 之。, reason: Verse punctuation.}
- {segment: 025-81a.7, old: 考。, new: 考，, reason: Verse punctuation.}
- {segment: 025-82a.7, old: 侯：, new: 侯，, reason: Verse punctuation.}
- {segment: 025-84a.9, old: 光？, new: 光。, reason: Verse punctuation.}
- {segment: 025-85a.2, old: 武。, new: 武，, reason: Verse punctuation.}
- {segment: 025-85a.6, old: 土。, new: 土，, reason: Verse punctuation.}
- {segment: 025-85a.7, old: 訏，, new: 訏。, reason: Verse punctuation.}
- {segment: 025-86a.2, old: 城。, new: 城，, reason: Verse punctuation.}
- {segment: 025-86a.6, old: 侯：, new: 侯，, reason: Verse punctuation.}
- {segment: 025-86a.7, old: 貊，, new: 貊。, reason: Verse punctuation.}
retained:
- {segment: 025-82a.11, text: 鏤鍚, reason: 鍚 "frontlet" rhymes with 衡; 錫 in the witnesses is a graphic confusion.}
paragraphs:
- first: 025-81a.2
  last: 025-81a.13
  opening: 奕奕梁山
  lines:
  - {last: 025-81a.4, translation: 9-11}
  - {last: 025-81a.6, translation: 12-13}
  - {last: 025-81a.8, translation: 14-15}
  - {last: 025-81a.11, translation: 16-18}
  - {last: 025-81a.13, translation: 19-20}
- first: 025-82a.2
  last: 025-82a.13
  opening: 四牡奕奕
  lines:
  - {last: 025-82a.3, translation: 26-27}
  - {last: 025-82a.6, translation: 28-30}
  - {last: 025-82a.9, translation: 31-33}
  - {last: 025-82a.11, translation: 34-35}
  - {last: 025-82a.13, translation: 36-37}
- first: 025-83a.2
  last: 025-83a.13
  opening: 韓侯出祖
  lines:
  - {last: 025-83a.3, translation: 43-44}
  - {last: 025-83a.5, translation: 45-46}
  - {last: 025-83a.7, translation: 47-48}
  - {last: 025-83a.9, translation: 49-50}
  - {last: 025-83a.11, translation: 51-52}
  - {last: 025-83a.13, translation: 53-54}
- first: 025-84a.2
  last: 025-85a.1
  opening: 韓侯取妻
  lines:
  - {last: 025-84a.4, translation: 60-62}
  - {last: 025-84a.6, translation: 63-64}
  - {last: 025-84a.9, translation: 65-67}
  - {last: 025-84a.11, translation: 68-69}
  - {last: 025-85a.1, translation: 70-71}
- first: 025-85a.2
  last: 025-86a.1
  opening: 蹶父孔武
  lines:
  - {last: 025-85a.3, translation: 77-78}
  - {last: 025-85a.5, translation: 79-80}
  - {last: 025-85a.7, translation: 81-82}
  - {last: 025-85a.9, translation: 83-84}
  - {last: 025-85a.11, translation: 85-86}
  - {last: 025-86a.1, translation: 87-88}
- first: 025-86a.2
  last: 025-86a.13
  opening: 溥彼韓城
  lines:
  - {last: 025-86a.3, translation: 94-95}
  - {last: 025-86a.5, translation: 96-97}
  - {last: 025-86a.7, translation: 98-99}
  - {last: 025-86a.9, translation: 100-101}
  - {last: 025-86a.11, translation: 102-103}
  - {last: 025-86a.13, translation: 104-105}
