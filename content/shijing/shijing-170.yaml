section: shijing-xiao-ya-lu-ming
title:
  zh: 魚麗
translationSource: corpus/shijing/shijing171.txt
corrections:
- {segment: 016-79a.3, old: 酒, new: 酒，, reason: Verse punctuation.}
- {segment: 016-79a.4, old: 旨，, new: 旨, reason: Verse punctuation.}
- {segment: 016-80a.4, old: 酒, new: 酒，, reason: Verse punctuation.}
- {segment: 016-80a.5, old: 多，, new: 多, reason: Verse punctuation.}
- {segment: 016-81a.4, old: 酒, new: 酒，, reason: Verse punctuation.}
- {segment: 016-81a.5, old: 旨，, new: 旨, reason: Verse punctuation.}
paragraphs:
- first: 016-79a.1
  last: 016-79a.4
  opening: 魚麗于罶
  lines:
  - {last: 016-79a.2, translation: 7-8}
  - {last: 016-79a.4, translation: 9-10}
- first: 016-80a.2
  last: 016-80a.5
  opening: 魚麗于罶
  lines:
  - {last: 016-80a.3, translation: 14-15}
  - {last: 016-80a.5, translation: 16-17}
- first: 016-81a.2
  last: 016-81a.5
  opening: 魚麗于罶
  lines:
  - {last: 016-81a.3, translation: 21-22}
  - {last: 016-81a.5, translation: 23-24}
- first: 016-82a.2
  last: 016-82a.3
  opening: 物其多矣
  lines:
  - {last: 016-82a.3, translation: 28-29}
- first: 016-83a.2
  last: 016-83a.3
  opening: 物其旨矣
  lines:
  - {last: 016-83a.3, translation: 33-34}
- first: 016-84a.2
  last: 016-84a.3
  opening: 物其有矣
  lines:
  - {last: 016-84a.3, translation: 38-39}
