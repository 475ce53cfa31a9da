section: shijing-xiao-ya-fu-tian
title:
  zh: 甫田
translationSource: corpus/shijing/shijing216.txt
corrections:
- {segment: 021-5a.2, old: 止。, new: 止，, reason: Verse punctuation.}
- {segment: 021-5a.3, old: 子，, new: 子。, reason: Verse punctuation.}
- {segment: 021-6a.3, old: 梁，, new: 梁。, reason: Verse punctuation.}
paragraphs:
- first: 021-3a.2
  last: 021-3a.11
  opening: 倬彼甫田
  lines:
  - {last: 021-3a.3, translation: 7-8}
  - {last: 021-3a.6, translation: 9-11}
  - {last: 021-3a.9, translation: 12-14}
  - {last: 021-3a.11, translation: 15-16}
- first: 021-4a.2
  last: 021-4a.11
  opening: 以我齊明
  lines:
  - {last: 021-4a.4, translation: 22-24}
  - {last: 021-4a.6, translation: 25-26}
  - {last: 021-4a.8, translation: 27-28}
  - {last: 021-4a.11, translation: 29-31}
- first: 021-5a.2
  last: 021-5a.11
  opening: 曾孫來止
  lines:
  - {last: 021-5a.3, translation: 37-38}
  - {last: 021-5a.5, translation: 39-40}
  - {last: 021-5a.7, translation: 41-42}
  - {last: 021-5a.9, translation: 43-44}
  - {last: 021-5a.11, translation: 45-46}
- first: 021-6a.2
  last: 021-7a.1
  opening: 曾孫之稼
  lines:
  - {last: 021-6a.3, translation: 52-53}
  - {last: 021-6a.5, translation: 54-55}
  - {last: 021-6a.7, translation: 56-57}
  - {last: 021-6a.9, translation: 58-59}
  - {last: 021-7a.1, translation: 60-61}
