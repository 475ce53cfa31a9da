section: shijing-bin-feng
title:
  zh: 東山
translationSource: corpus/shijing/shijing157.txt
corrections:
- {segment: 015-21a.7, old: 悲：, new: 悲。, reason: Verse punctuation.}
- {segment: 015-21a.11, old: 野；, new: 野。, reason: Verse punctuation.}
- {segment: 015-22a.7, old: 宇？, new: 宇。, reason: Verse punctuation.}
- {segment: 015-22a.9, old: 戶？, new: 戶。, reason: Verse punctuation.}
- {segment: 015-22a.11, old: 行？, new: 行。, reason: Verse punctuation.}
- {segment: 015-23a.7, old: 室：, new: 室。, reason: Verse punctuation.}
- {segment: 015-23a.8, old: 「, new: '', reason: Verse punctuation.}
- {segment: 015-24a.1, old: 。」, new: 。, reason: Verse punctuation.}
- {segment: 015-24a.7, old: 羽？, new: 羽。, reason: Verse punctuation.}
- {segment: 015-25a.1, old: 何。, new: 何？, reason: Verse punctuation.}
paragraphs:
- first: 015-21a.2
  last: 015-21a.13
  opening: 我徂東山
  lines:
  - {last: 015-21a.3, translation: 8-9}
  - {last: 015-21a.5, translation: 10-11}
  - {last: 015-21a.7, translation: 12-13}
  - {last: 015-21a.9, translation: 14-15}
  - {last: 015-21a.11, translation: 16-17}
  - {last: 015-21a.13, translation: 18-19}
- first: 015-22a.2
  last: 015-23a.1
  opening: 我徂東山
  lines:
  - {last: 015-22a.3, translation: 24-25}
  - {last: 015-22a.5, translation: 26-27}
  - {last: 015-22a.7, translation: 28-29}
  - {last: 015-22a.9, translation: 30-31}
  - {last: 015-22a.11, translation: 32-33}
  - {last: 015-23a.1, translation: 34-35}
- first: 015-23a.2
  last: 015-24a.1
  opening: 我徂東山
  lines:
  - {last: 015-23a.3, translation: 40-41}
  - {last: 015-23a.5, translation: 42-43}
  - {last: 015-23a.7, translation: 44-45}
  - {last: 015-23a.9, translation: 46-47}
  - {last: 015-23a.11, translation: 48-49}
  - {last: 015-24a.1, translation: 50-51}
- first: 015-24a.2
  last: 015-25a.1
  opening: 我徂東山
  lines:
  - {last: 015-24a.3, translation: 56-57}
  - {last: 015-24a.5, translation: 58-59}
  - {last: 015-24a.7, translation: 60-61}
  - {last: 015-24a.9, translation: 62-63}
  - {last: 015-24a.11, translation: 64-65}
  - {last: 015-25a.1, translation: 66-67}
