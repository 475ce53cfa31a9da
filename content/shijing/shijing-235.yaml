section: shijing-da-ya-wen-wang
title:
  zh: 文王
translationSource: corpus/shijing/shijing240.txt
corrections:
- {segment: 023-3a.6, old: 顯？, new: 顯，, reason: Verse punctuation.}
- {segment: 023-3a.7, old: 時？, new: 時。, reason: Verse punctuation.}
- {segment: 023-4a.2, old: 王。, new: 王，, reason: Verse punctuation.}
- {segment: 023-5a.1, old: 世？, new: 世。, reason: Verse punctuation.}
- {segment: 023-5a.2, old: 顯？, new: 顯，, reason: Verse punctuation.}
- {segment: 023-6a.2, old: 王。, new: 王，, reason: Verse punctuation.}
- {segment: 023-6a.4, old: 命。, new: 命，, reason: Verse punctuation.}
- {segment: 023-6a.7, old: 億？, new: 億。, reason: Verse punctuation.}
- {segment: 023-8a.1, old: 祖？, new: 祖。, reason: Verse punctuation.}
- {segment: 023-8a.3, old: 德？, new: 德。, reason: Verse punctuation.}
translationCorrections:
- {line: 37, old: suppporters, new: supporters, reason: Misspelling.}
paragraphs:
- first: 023-3a.2
  last: 023-4a.1
  opening: 文王在上
  lines:
  - {last: 023-3a.3, translation: 8-9}
  - {last: 023-3a.5, translation: 10-11}
  - {last: 023-3a.7, translation: 12-13}
  - {last: 023-4a.1, translation: 14-15}
- first: 023-4a.2
  last: 023-5a.1
  opening: 亹亹文王
  lines:
  - {last: 023-4a.3, translation: 20-21}
  - {last: 023-4a.5, translation: 22-23}
  - {last: 023-4a.7, translation: 24-25}
  - {last: 023-5a.1, translation: 26-27}
- first: 023-5a.2
  last: 023-5a.9
  opening: 世之不顯
  lines:
  - {last: 023-5a.3, translation: 32-33}
  - {last: 023-5a.5, translation: 34-35}
  - {last: 023-5a.7, translation: 36-37}
  - {last: 023-5a.9, translation: 38-39}
- first: 023-6a.2
  last: 023-7a.1
  opening: 穆穆文王
  lines:
  - {last: 023-6a.3, translation: 44-45}
  - {last: 023-6a.5, translation: 46-47}
  - {last: 023-6a.7, translation: 48-49}
  - {last: 023-7a.1, translation: 50-51}
- first: 023-7a.2
  last: 023-8a.1
  opening: 侯服于周
  lines:
  - {last: 023-7a.3, translation: 56-57}
  - {last: 023-7a.5, translation: 58-59}
  - {last: 023-7a.7, translation: 60-61}
  - {last: 023-8a.1, translation: 62-63}
- first: 023-8a.2
  last: 023-9a.1
  opening: 無念爾祖
  lines:
  - {last: 023-8a.3, translation: 68-69}
  - {last: 023-8a.5, translation: 70-71}
  - {last: 023-8a.7, translation: 72-73}
  - {last: 023-9a.1, translation: 74-75}
- first: 023-9a.2
  last: 023-10a.1
  opening: 命之不易
  lines:
  - {last: 023-9a.3, translation: 80-81}
  - {last: 023-9a.5, translation: 82-83}
  - {last: 023-9a.7, translation: 84-85}
  - {last: 023-10a.1, translation: 86-87}
