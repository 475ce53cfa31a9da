section: shijing-xiao-ya-gu-feng
title:
  zh: 鼓鐘
translationSource: corpus/shijing/shijing213.txt
corrections:
- {segment: 020-63a.3, old: 洲？, new: 洲，, reason: Verse punctuation.}
- {segment: 020-64a.5, old: 以《雅》以《南》, new: 以雅以南, reason: Verse punctuation.}
- {segment: 020-65a.1, old: 以《籥》, new: 以籥, reason: Verse punctuation.}
translationCorrections:
- {line: 9, old: wouded, new: wounded, reason: Misspelling.}
paragraphs:
- first: 020-61a.2
  last: 020-62a.1
  opening: 鼓鐘將將
  lines:
  - {last: 020-61a.4, translation: 7-9}
  - {last: 020-62a.1, translation: 10-11}
- first: 020-62a.2
  last: 020-63a.1
  opening: 鼓鐘喈喈
  lines:
  - {last: 020-62a.4, translation: 15-17}
  - {last: 020-63a.1, translation: 18-19}
- first: 020-63a.2
  last: 020-64a.1
  opening: 鼓鐘伐鼛
  lines:
  - {last: 020-63a.4, translation: 23-25}
  - {last: 020-64a.1, translation: 26-27}
- first: 020-64a.2
  last: 020-65a.1
  opening: 鼓鐘欽欽
  lines:
  - {last: 020-64a.4, translation: 31-33}
  - {last: 020-65a.1, translation: 34-35}
