section: shijing-chen-feng
title:
  zh: 月出
translationSource: corpus/shijing/shijing144.txt
corrections:
- {segment: 012-42a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 012-43a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 012-44a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 012-42a.2
  last: 012-42a.5
  opening: 月出皎兮
  lines:
  - {last: 012-42a.3, translation: 7-8}
  - {last: 012-42a.5, translation: 9-10}
- first: 012-43a.2
  last: 012-43a.5
  opening: 月出皓兮
  lines:
  - {last: 012-43a.3, translation: 14-15}
  - {last: 012-43a.5, translation: 16-17}
- first: 012-44a.2
  last: 012-44a.5
  opening: 月出照兮
  lines:
  - {last: 012-44a.3, translation: 21-22}
  - {last: 012-44a.5, translation: 23-24}
