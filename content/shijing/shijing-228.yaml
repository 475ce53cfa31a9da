section: shijing-xiao-ya-yu-zao
title:
  zh: 隰桑
translationSource: corpus/shijing/shijing233.txt
corrections:
- {segment: 022-60a.4, old: 臧, new: 藏, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 022-58a.1, old: 何。, new: 何？, reason: Verse punctuation.}
- {segment: 022-58a.3, old: 沃，, new: 沃。, reason: Verse punctuation.}
- {segment: 022-59a.1, old: 樂。, new: 樂？, reason: Verse punctuation.}
- {segment: 022-60a.3, old: 矣。, new: 矣？, reason: Verse punctuation.}
- {segment: 022-61a.1, old: 之。, new: 之？, reason: Verse punctuation.}
paragraphs:
- first: 022-57a.2
  last: 022-58a.1
  opening: 隰桑有阿
  lines:
  - {last: 022-57a.3, translation: 7-8}
  - {last: 022-58a.1, translation: 9-10}
- first: 022-58a.2
  last: 022-59a.1
  opening: 隰桑有阿
  lines:
  - {last: 022-58a.3, translation: 14-15}
  - {last: 022-59a.1, translation: 16-17}
- first: 022-59a.2
  last: 022-59a.5
  opening: 隰桑有阿
  lines:
  - {last: 022-59a.3, translation: 21-22}
  - {last: 022-59a.5, translation: 23-24}
- first: 022-60a.2
  last: 022-61a.1
  opening: 心乎愛矣
  lines:
  - {last: 022-60a.3, translation: 28-29}
  - {last: 022-61a.1, translation: 30-31}
