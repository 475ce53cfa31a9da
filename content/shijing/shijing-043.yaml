section: shijing-bei-feng
title:
  zh: 新臺
translationSource: corpus/shijing/shijing044.txt
corrections:
- {segment: 003-123a.2, old: 設。, new: 設，, reason: Verse punctuation.}
paragraphs:
- first: 003-121a.2
  last: 003-122a.1
  opening: 新臺有泚
  lines:
  - {last: 003-121a.3, translation: 6-7}
  - {last: 003-122a.1, translation: 8-9}
- first: 003-122a.2
  last: 003-123a.1
  opening: 新臺有洒
  lines:
  - {last: 003-122a.3, translation: 13-14}
  - {last: 003-123a.1, translation: 15-16}
- first: 003-123a.2
  last: 003-124a.1
  opening: 魚網之設
  lines:
  - {last: 003-123a.3, translation: 20-21}
  - {last: 003-124a.1, translation: 22-23}
