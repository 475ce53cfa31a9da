section: shijing-da-ya-wen-wang
title:
  zh: 下武
translationSource: corpus/shijing/shijing248.txt
corrections:
- {segment: 023-83a.2, old: 許。, new: 許，, reason: Verse punctuation.}
- {segment: 023-83a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 023-84a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 023-85a.1, old: 佐？, new: 佐。, reason: Verse punctuation.}
paragraphs:
- first: 023-79a.2
  last: 023-79a.5
  opening: 下武維周
  lines:
  - {last: 023-79a.3, translation: 7-8}
  - {last: 023-79a.5, translation: 9-10}
- first: 023-80a.2
  last: 023-80a.5
  opening: 王配于京
  lines:
  - {last: 023-80a.3, translation: 14-15}
  - {last: 023-80a.5, translation: 16-17}
- first: 023-81a.2
  last: 023-81a.5
  opening: 成王之孚
  lines:
  - {last: 023-81a.3, translation: 21-22}
  - {last: 023-81a.5, translation: 23-24}
- first: 023-82a.2
  last: 023-83a.1
  opening: 媚茲一人
  lines:
  - {last: 023-82a.3, translation: 28-29}
  - {last: 023-83a.1, translation: 30-31}
- first: 023-83a.2
  last: 023-83a.5
  opening: 昭茲來許
  lines:
  - {last: 023-83a.3, translation: 35-36}
  - {last: 023-83a.5, translation: 37-38}
- first: 023-84a.2
  last: 023-85a.1
  opening: 受天之祜
  lines:
  - {last: 023-84a.3, translation: 42-43}
  - {last: 023-85a.1, translation: 44-45}
