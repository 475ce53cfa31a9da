section: shijing-xiao-ya-gu-feng
title:
  zh: 大東
translationSource: corpus/shijing/shijing208.txt
corrections:
- {segment: 020-18a.2, old: 東。, new: 東，, reason: Verse punctuation.}
- {segment: 020-20a.3, old: 來？, new: 來。, reason: Verse punctuation.}
- {segment: 020-20a.7, old: 裘？, new: 裘。, reason: Verse punctuation.}
- {segment: 020-21a.1, old: 試？, new: 試。, reason: Verse punctuation.}
- {segment: 020-21a.2, old: 酒；, new: 酒，, reason: Verse punctuation.}
- {segment: 020-21a.3, old: 漿？, new: 漿。, reason: Verse punctuation.}
- {segment: 020-21a.4, old: 璲；, new: 璲，, reason: Verse punctuation.}
- {segment: 020-21a.5, old: 長？, new: 長。, reason: Verse punctuation.}
- {segment: 020-21a.6, old: 漢。, new: 漢，, reason: Verse punctuation.}
- {segment: 020-21a.7, old: 光？, new: 光。, reason: Verse punctuation.}
- {segment: 020-22a.1, old: 襄？, new: 襄。, reason: Verse punctuation.}
- {segment: 020-22a.3, old: 章？, new: 章。, reason: Verse punctuation.}
- {segment: 020-22a.5, old: 箱？, new: 箱。, reason: Verse punctuation.}
- {segment: 020-22a.7, old: 庚？, new: 庚。, reason: Verse punctuation.}
- {segment: 020-23a.1, old: 行？, new: 行。, reason: Verse punctuation.}
- {segment: 020-23a.2, old: 箕。, new: 箕，, reason: Verse punctuation.}
- {segment: 020-23a.3, old: 揚？, new: 揚。, reason: Verse punctuation.}
- {segment: 020-23a.4, old: 斗。, new: 斗，, reason: Verse punctuation.}
- {segment: 020-23a.5, old: 漿？, new: 漿。, reason: Verse punctuation.}
- {segment: 020-23a.6, old: 箕。, new: 箕，, reason: Verse punctuation.}
- {segment: 020-23a.7, old: 舌？, new: 舌。, reason: Verse punctuation.}
- {segment: 020-23a.8, old: 斗。, new: 斗，, reason: Verse punctuation.}
- {segment: 020-24a.1, old: 揭？, new: 揭。, reason: Verse punctuation.}
paragraphs:
- first: 020-17a.2
  last: 020-18a.1
  opening: 有饛簋飧
  lines:
  - {last: 020-17a.3, translation: 8-9}
  - {last: 020-17a.5, translation: 10-11}
  - {last: 020-17a.7, translation: 12-13}
  - {last: 020-18a.1, translation: 14-15}
- first: 020-18a.2
  last: 020-19a.1
  opening: 小東大東
  lines:
  - {last: 020-18a.3, translation: 20-21}
  - {last: 020-18a.5, translation: 22-23}
  - {last: 020-18a.7, translation: 24-25}
  - {last: 020-19a.1, translation: 26-27}
- first: 020-19a.2
  last: 020-20a.1
  opening: 有洌氿泉
  lines:
  - {last: 020-19a.3, translation: 32-33}
  - {last: 020-19a.5, translation: 34-35}
  - {last: 020-19a.7, translation: 36-37}
  - {last: 020-20a.1, translation: 38-39}
- first: 020-20a.2
  last: 020-21a.1
  opening: 東人之子
  lines:
  - {last: 020-20a.3, translation: 44-45}
  - {last: 020-20a.5, translation: 46-47}
  - {last: 020-20a.7, translation: 48-49}
  - {last: 020-21a.1, translation: 50-51}
- first: 020-21a.2
  last: 020-22a.1
  opening: 或以其酒
  lines:
  - {last: 020-21a.3, translation: 56-57}
  - {last: 020-21a.5, translation: 58-59}
  - {last: 020-21a.7, translation: 60-61}
  - {last: 020-22a.1, translation: 62-63}
- first: 020-22a.2
  last: 020-23a.1
  opening: 雖則七襄
  lines:
  - {last: 020-22a.3, translation: 68-69}
  - {last: 020-22a.5, translation: 70-71}
  - {last: 020-22a.7, translation: 72-73}
  - {last: 020-23a.1, translation: 74-75}
- first: 020-23a.2
  last: 020-24a.1
  opening: 維南有箕
  lines:
  - {last: 020-23a.3, translation: 80-81}
  - {last: 020-23a.5, translation: 82-83}
  - {last: 020-23a.7, translation: 84-85}
  - {last: 020-24a.1, translation: 86-87}
