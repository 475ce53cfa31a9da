section: shijing-xiao-ya-lu-ming
title:
  zh: 常棣
translationSource: corpus/shijing/shijing165.txt
corrections:
- {segment: 016-26a.1, old: 弟：, new: 弟。, reason: Verse punctuation.}
- {segment: 016-27a.2, old: 原？, new: 原，, reason: Verse punctuation.}
- {segment: 016-28a.3, old: 務；, new: 務。, reason: Verse punctuation.}
- {segment: 016-30a.1, old: 生？, new: 生。, reason: Verse punctuation.}
- {segment: 016-31a.3, old: 琴，, new: 琴。, reason: Verse punctuation.}
paragraphs:
- first: 016-25a.2
  last: 016-26a.1
  opening: 常棣之華
  lines:
  - {last: 016-25a.3, translation: 7-8}
  - {last: 016-26a.1, translation: 9-10}
- first: 016-26a.2
  last: 016-26a.5
  opening: 死喪之威
  lines:
  - {last: 016-26a.3, translation: 14-15}
  - {last: 016-26a.5, translation: 16-17}
- first: 016-27a.2
  last: 016-27a.5
  opening: 脊令在原
  lines:
  - {last: 016-27a.3, translation: 21-22}
  - {last: 016-27a.5, translation: 23-24}
- first: 016-28a.2
  last: 016-28a.5
  opening: 兄弟鬩于
  lines:
  - {last: 016-28a.3, translation: 28-29}
  - {last: 016-28a.5, translation: 30-31}
- first: 016-29a.2
  last: 016-30a.1
  opening: 喪亂既平
  lines:
  - {last: 016-29a.3, translation: 35-36}
  - {last: 016-30a.1, translation: 37-38}
- first: 016-30a.2
  last: 016-30a.5
  opening: 儐爾籩豆
  lines:
  - {last: 016-30a.3, translation: 42-43}
  - {last: 016-30a.5, translation: 44-45}
- first: 016-31a.2
  last: 016-31a.5
  opening: 妻子好合
  lines:
  - {last: 016-31a.3, translation: 49-50}
  - {last: 016-31a.5, translation: 51-52}
- first: 016-32a.2
  last: 016-33a.1
  opening: 宜爾室家
  lines:
  - {last: 016-32a.3, translation: 56-57}
  - {last: 016-33a.1, translation: 58-59}
