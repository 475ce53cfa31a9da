section: shijing-tang-feng
title:
  zh: 葛生
translationSource: corpus/shijing/shijing125.txt
corrections:
- {segment: 010-61a.2, old: 日。, new: 日，, reason: Verse punctuation.}
- {segment: 010-62a.2, old: 夜。, new: 夜，, reason: Verse punctuation.}
paragraphs:
- first: 010-58a.2
  last: 010-59a.1
  opening: 葛生蒙楚
  lines:
  - {last: 010-58a.3, translation: 7-8}
  - {last: 010-59a.1, translation: 9-10}
- first: 010-59a.2
  last: 010-60a.1
  opening: 葛生蒙棘
  lines:
  - {last: 010-59a.3, translation: 14-15}
  - {last: 010-60a.1, translation: 16-17}
- first: 010-60a.2
  last: 010-61a.1
  opening: 角枕粲兮
  lines:
  - {last: 010-60a.3, translation: 21-22}
  - {last: 010-61a.1, translation: 23-24}
- first: 010-61a.2
  last: 010-62a.1
  opening: 夏之日冬
  lines:
  - {last: 010-61a.3, translation: 28-29}
  - {last: 010-62a.1, translation: 30-31}
- first: 010-62a.2
  last: 010-63a.1
  opening: 冬之夜夏
  lines:
  - {last: 010-62a.3, translation: 35-36}
  - {last: 010-63a.1, translation: 37-38}
