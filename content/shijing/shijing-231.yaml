section: shijing-xiao-ya-yu-zao
title:
  zh: 瓠葉
translationSource: corpus/shijing/shijing236.txt
corrections:
- {segment: 022-81a.3, old: 之？, new: 之。, reason: Verse punctuation.}
- {segment: 022-82a.3, old: 之？, new: 之。, reason: Verse punctuation.}
- {segment: 022-83a.3, old: 之？, new: 之。, reason: Verse punctuation.}
- {segment: 022-84a.3, old: 之？, new: 之。, reason: Verse punctuation.}
paragraphs:
- first: 022-81a.2
  last: 022-81a.5
  opening: 幡幡瓠葉
  lines:
  - {last: 022-81a.3, translation: 7-8}
  - {last: 022-81a.5, translation: 9-10}
- first: 022-82a.2
  last: 022-82a.5
  opening: 有兔斯首
  lines:
  - {last: 022-82a.3, translation: 14-15}
  - {last: 022-82a.5, translation: 16-17}
- first: 022-83a.2
  last: 022-83a.5
  opening: 有兔斯首
  lines:
  - {last: 022-83a.3, translation: 21-22}
  - {last: 022-83a.5, translation: 23-24}
- first: 022-84a.2
  last: 022-84a.5
  opening: 有兔斯首
  lines:
  - {last: 022-84a.3, translation: 28-29}
  - {last: 022-84a.5, translation: 30-31}
