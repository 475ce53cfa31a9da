section: shijing-xiao-ya-yu-zao
title:
  zh: 魚藻
translationSource: corpus/shijing/shijing226.txt
corrections:
- {segment: 022-3a.2, old: 藻？, new: 藻，, reason: Verse punctuation.}
- {segment: 022-3a.4, old: 鎬？, new: 鎬，, reason: Verse punctuation.}
- {segment: 022-4a.2, old: 藻？, new: 藻，, reason: Verse punctuation.}
- {segment: 022-4a.4, old: 鎬？, new: 鎬，, reason: Verse punctuation.}
- {segment: 022-5a.2, old: 藻？, new: 藻，, reason: Verse punctuation.}
- {segment: 022-5a.4, old: 鎬？, new: 鎬，, reason: Verse punctuation.}
paragraphs:
- first: 022-3a.2
  last: 022-4a.1
  opening: 魚在在藻
  lines:
  - {last: 022-3a.3, translation: 7-8}
  - {last: 022-4a.1, translation: 9-10}
- first: 022-4a.2
  last: 022-5a.1
  opening: 魚在在藻
  lines:
  - {last: 022-4a.3, translation: 14-15}
  - {last: 022-5a.1, translation: 16-17}
- first: 022-5a.2
  last: 022-6a.1
  opening: 魚在在藻
  lines:
  - {last: 022-5a.3, translation: 21-22}
  - {last: 022-6a.1, translation: 23-24}
