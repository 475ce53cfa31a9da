section: shijing-xiao-ya-fu-tian
title:
  zh: 賓之初筵
translationSource: corpus/shijing/shijing225.txt
corrections:
- {segment: 021-64a.13, old: 功，, new: 功。, reason: Verse punctuation.}
- {segment: 021-65a.3, old: 奏，, new: 奏。, reason: Verse punctuation.}
- {segment: 021-65a.4, old: 祖。, new: 祖，, reason: Verse punctuation.}
- {segment: 021-65a.5, old: 禮，, new: 禮。, reason: Verse punctuation.}
- {segment: 021-65a.6, old: 至。, new: 至，, reason: Verse punctuation.}
- {segment: 021-65a.7, old: 林，, new: 林。, reason: Verse punctuation.}
translationCorrections:
- {line: 62, old: mcuh, new: much, reason: Misspelling.}
paragraphs:
- first: 021-64a.2
  last: 021-64a.15
  opening: 賓之初筵
  lines:
  - {last: 021-64a.3, translation: 10-11}
  - {last: 021-64a.5, translation: 12-13}
  - {last: 021-64a.7, translation: 14-15}
  - {last: 021-64a.9, translation: 16-17}
  - {last: 021-64a.11, translation: 18-19}
  - {last: 021-64a.13, translation: 20-21}
  - {last: 021-64a.15, translation: 22-23}
- first: 021-65a.2
  last: 021-65a.15
  opening: 籥舞笙鼓
  lines:
  - {last: 021-65a.3, translation: 30-31}
  - {last: 021-65a.5, translation: 32-33}
  - {last: 021-65a.7, translation: 34-35}
  - {last: 021-65a.9, translation: 36-37}
  - {last: 021-65a.11, translation: 38-39}
  - {last: 021-65a.13, translation: 40-41}
  - {last: 021-65a.15, translation: 42-43}
- first: 021-66a.2
  last: 021-66a.15
  opening: 賓之初筵
  lines:
  - {last: 021-66a.3, translation: 50-51}
  - {last: 021-66a.5, translation: 52-53}
  - {last: 021-66a.7, translation: 54-55}
  - {last: 021-66a.9, translation: 56-57}
  - {last: 021-66a.11, translation: 58-59}
  - {last: 021-66a.13, translation: 60-61}
  - {last: 021-66a.15, translation: 62-63}
- first: 021-67a.2
  last: 021-68a.1
  opening: 賓既醉止
  lines:
  - {last: 021-67a.3, translation: 70-71}
  - {last: 021-67a.5, translation: 72-73}
  - {last: 021-67a.7, translation: 74-75}
  - {last: 021-67a.9, translation: 76-77}
  - {last: 021-67a.11, translation: 78-79}
  - {last: 021-67a.13, translation: 80-81}
  - {last: 021-68a.1, translation: 82-83}
- first: 021-68a.2
  last: 021-69a.1
  opening: 凡此飲酒
  lines:
  - {last: 021-68a.3, translation: 90-91}
  - {last: 021-68a.5, translation: 92-93}
  - {last: 021-68a.7, translation: 94-95}
  - {last: 021-68a.9, translation: 96-97}
  - {last: 021-68a.11, translation: 98-99}
  - {last: 021-68a.13, translation: 100-101}
  - {last: 021-69a.1, translation: 102-103}
