section: shijing-wang-feng
title:
  zh: 兔爰
translationSource: corpus/shijing/shijing071.txt
corrections:
- {segment: 006-31a.5, old: 為；, new: 為。, reason: Verse punctuation.}
- {segment: 006-31a.7, old: 罹：, new: 罹，, reason: Verse punctuation.}
- {segment: 006-32a.5, old: 造；, new: 造。, reason: Verse punctuation.}
- {segment: 006-32a.7, old: 憂：, new: 憂，, reason: Verse punctuation.}
- {segment: 006-33a.5, old: 庸；, new: 庸。, reason: Verse punctuation.}
- {segment: 006-33a.7, old: 凶：, new: 凶，, reason: Verse punctuation.}
paragraphs:
- first: 006-31a.2
  last: 006-32a.1
  opening: 有兔爰爰
  lines:
  - {last: 006-31a.3, translation: 7-8}
  - {last: 006-31a.5, translation: 9-10}
  - {last: 006-32a.1, translation: 11-13}
- first: 006-32a.2
  last: 006-33a.1
  opening: 有兔爰爰
  lines:
  - {last: 006-32a.3, translation: 17-18}
  - {last: 006-32a.5, translation: 19-20}
  - {last: 006-33a.1, translation: 21-23}
- first: 006-33a.2
  last: 006-34a.1
  opening: 有兔爰爰
  lines:
  - {last: 006-33a.3, translation: 27-28}
  - {last: 006-33a.5, translation: 29-30}
  - {last: 006-34a.1, translation: 31-33}
