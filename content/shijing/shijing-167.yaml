section: shijing-xiao-ya-lu-ming
title:
  zh: 采薇
translationSource: corpus/shijing/shijing168.txt
corrections:
- {segment: 016-54a.2, old: 薇。, new: 薇，, reason: Verse punctuation.}
- {segment: 016-54a.4, old: 歸。, new: 歸，, reason: Verse punctuation.}
- {segment: 016-55a.2, old: 薇。, new: 薇，, reason: Verse punctuation.}
- {segment: 016-55a.4, old: 歸。, new: 歸，, reason: Verse punctuation.}
- {segment: 016-56a.2, old: 薇。, new: 薇，, reason: Verse punctuation.}
- {segment: 016-56a.4, old: 歸。, new: 歸，, reason: Verse punctuation.}
paragraphs:
- first: 016-54a.2
  last: 016-54a.9
  opening: 采薇采薇
  lines:
  - {last: 016-54a.3, translation: 8-9}
  - {last: 016-54a.5, translation: 10-11}
  - {last: 016-54a.7, translation: 12-13}
  - {last: 016-54a.9, translation: 14-15}
- first: 016-55a.2
  last: 016-55a.9
  opening: 采薇采薇
  lines:
  - {last: 016-55a.3, translation: 20-21}
  - {last: 016-55a.5, translation: 22-23}
  - {last: 016-55a.7, translation: 24-25}
  - {last: 016-55a.9, translation: 26-27}
- first: 016-56a.2
  last: 016-57a.1
  opening: 采薇采薇
  lines:
  - {last: 016-56a.3, translation: 32-33}
  - {last: 016-56a.5, translation: 34-35}
  - {last: 016-56a.7, translation: 36-37}
  - {last: 016-57a.1, translation: 38-39}
- first: 016-57a.2
  last: 016-58a.1
  opening: 彼爾維何
  lines:
  - {last: 016-57a.3, translation: 44-45}
  - {last: 016-57a.5, translation: 46-47}
  - {last: 016-57a.7, translation: 48-49}
  - {last: 016-58a.1, translation: 50-51}
- first: 016-58a.2
  last: 016-59a.1
  opening: 駕彼四牡
  lines:
  - {last: 016-58a.3, translation: 56-57}
  - {last: 016-58a.5, translation: 58-59}
  - {last: 016-58a.7, translation: 60-61}
  - {last: 016-59a.1, translation: 62-63}
- first: 016-59a.2
  last: 016-60a.1
  opening: 昔我往矣
  lines:
  - {last: 016-59a.3, translation: 68-69}
  - {last: 016-59a.5, translation: 70-71}
  - {last: 016-59a.7, translation: 72-73}
  - {last: 016-60a.1, translation: 74-75}
