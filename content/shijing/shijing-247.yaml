section: shijing-da-ya-sheng-min
title:
  zh: 既醉
translationSource: corpus/shijing/shijing252.txt
corrections:
- {segment: 024-21a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 024-22a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 024-26a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 024-27a.4, old: 年。, new: 年，, reason: Verse punctuation.}
translationCorrections:
- {line: 30, old: asisting, new: assisting, reason: Misspelling.}
paragraphs:
- first: 024-21a.2
  last: 024-21a.5
  opening: 既醉以酒
  lines:
  - {last: 024-21a.3, translation: 7-8}
  - {last: 024-21a.5, translation: 9-10}
- first: 024-22a.2
  last: 024-22a.5
  opening: 既醉以酒
  lines:
  - {last: 024-22a.3, translation: 14-15}
  - {last: 024-22a.5, translation: 16-17}
- first: 024-23a.2
  last: 024-23a.5
  opening: 昭明有融
  lines:
  - {last: 024-23a.3, translation: 21-22}
  - {last: 024-23a.5, translation: 23-24}
- first: 024-24a.2
  last: 024-25a.1
  opening: 其告維何
  lines:
  - {last: 024-24a.3, translation: 28-29}
  - {last: 024-25a.1, translation: 30-31}
- first: 024-25a.2
  last: 024-25a.5
  opening: 威儀孔時
  lines:
  - {last: 024-25a.3, translation: 35-36}
  - {last: 024-25a.5, translation: 37-38}
- first: 024-26a.2
  last: 024-26a.5
  opening: 其類維何
  lines:
  - {last: 024-26a.3, translation: 42-43}
  - {last: 024-26a.5, translation: 44-45}
- first: 024-27a.2
  last: 024-27a.5
  opening: 其胤維何
  lines:
  - {last: 024-27a.3, translation: 49-50}
  - {last: 024-27a.5, translation: 51-52}
- first: 024-28a.2
  last: 024-29a.1
  opening: 其僕維何
  lines:
  - {last: 024-28a.3, translation: 56-57}
  - {last: 024-29a.1, translation: 58-59}
