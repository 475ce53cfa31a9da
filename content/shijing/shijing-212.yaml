section: shijing-xiao-ya-fu-tian
title:
  zh: 大田
translationSource: corpus/shijing/shijing217.txt
corrections:
- {segment: 021-10a.1, old: 稼：, new: 稼，, reason: Verse punctuation.}
- {segment: 021-10a.3, old: 事，, new: 事。, reason: Verse punctuation.}
- {segment: 021-11a.6, old: 賊。, new: 賊，, reason: Verse punctuation.}
- {segment: 021-12a.7, old: 穧；, new: 穧。, reason: Verse punctuation.}
- {segment: 021-12a.9, old: 穗：, new: 穗，, reason: Verse punctuation.}
- {segment: 021-13a.2, old: 止。, new: 止，, reason: Verse punctuation.}
- {segment: 021-13a.3, old: 子，, new: 子。, reason: Verse punctuation.}
- {segment: 021-13a.6, old: 祀：, new: 祀，, reason: Verse punctuation.}
- {segment: 021-13a.8, old: 稷，, new: 稷。, reason: Verse punctuation.}
paragraphs:
- first: 021-10a.1
  last: 021-10a.8
  opening: 大田多稼
  lines:
  - {last: 021-10a.3, translation: 8-10}
  - {last: 021-10a.5, translation: 11-12}
  - {last: 021-10a.8, translation: 13-15}
- first: 021-11a.2
  last: 021-12a.1
  opening: 既方既皁
  lines:
  - {last: 021-11a.4, translation: 21-23}
  - {last: 021-11a.7, translation: 24-26}
  - {last: 021-12a.1, translation: 27-28}
- first: 021-12a.2
  last: 021-13a.1
  opening: 有渰萋萋
  lines:
  - {last: 021-12a.3, translation: 33-34}
  - {last: 021-12a.5, translation: 35-36}
  - {last: 021-12a.7, translation: 37-38}
  - {last: 021-13a.1, translation: 39-41}
- first: 021-13a.2
  last: 021-14a.1
  opening: 曾孫來止
  lines:
  - {last: 021-13a.3, translation: 46-47}
  - {last: 021-13a.5, translation: 48-49}
  - {last: 021-13a.8, translation: 50-52}
  - {last: 021-14a.1, translation: 53-54}
