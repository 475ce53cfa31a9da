section: shijing-chen-feng
title:
  zh: 防有鵲巢
translationSource: corpus/shijing/shijing143.txt
corrections:
- {segment: 012-37a.4, old: 美，, new: 美？, reason: Verse punctuation.}
- {segment: 012-38a.2, old: 甓？, new: 甓，, reason: Verse punctuation.}
- {segment: 012-38a.3, old: 鷊？, new: 鷊。, reason: Verse punctuation.}
- {segment: 012-38a.4, old: 美，, new: 美？, reason: Verse punctuation.}
paragraphs:
- first: 012-37a.2
  last: 012-37a.5
  opening: 防有鵲巢
  lines:
  - {last: 012-37a.3, translation: 7-8}
  - {last: 012-37a.5, translation: 9-10}
- first: 012-38a.2
  last: 012-39a.1
  opening: 中唐有甓
  lines:
  - {last: 012-38a.3, translation: 14-15}
  - {last: 012-39a.1, translation: 16-17}
