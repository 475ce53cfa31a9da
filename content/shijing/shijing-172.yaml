section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 南山有臺
translationSource: corpus/shijing/shijing176.txt
corrections:
- {segment: 017-13a.5, old: 壽。, new: 壽？, reason: Verse punctuation.}
- {segment: 017-14a.5, old: 耇。, new: 耇？, reason: Verse punctuation.}
paragraphs:
- first: 017-10a.2
  last: 017-11a.1
  opening: 南山有臺
  lines:
  - {last: 017-10a.3, translation: 7-8}
  - {last: 017-10a.5, translation: 9-10}
  - {last: 017-11a.1, translation: 11-12}
- first: 017-11a.2
  last: 017-12a.1
  opening: 南山有桑
  lines:
  - {last: 017-11a.3, translation: 16-17}
  - {last: 017-11a.5, translation: 18-19}
  - {last: 017-12a.1, translation: 20-21}
- first: 017-12a.2
  last: 017-13a.1
  opening: 南山有杞
  lines:
  - {last: 017-12a.3, translation: 25-26}
  - {last: 017-12a.5, translation: 27-28}
  - {last: 017-13a.1, translation: 29-30}
- first: 017-13a.2
  last: 017-14a.1
  opening: 南山有栲
  lines:
  - {last: 017-13a.3, translation: 34-35}
  - {last: 017-13a.5, translation: 36-37}
  - {last: 017-14a.1, translation: 38-39}
- first: 017-14a.2
  last: 017-15a.1
  opening: 南山有枸
  lines:
  - {last: 017-14a.3, translation: 43-44}
  - {last: 017-14a.5, translation: 45-46}
  - {last: 017-15a.1, translation: 47-48}
