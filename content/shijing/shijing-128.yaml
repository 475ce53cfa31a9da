section: shijing-qin-feng
title:
  zh: 小戎
translationSource: corpus/shijing/shijing129.txt
corrections:
- {segment: 011-15a.9, old: 玉，, new: 玉。, reason: Verse punctuation.}
paragraphs:
- first: 011-15a.2
  last: 011-16a.1
  opening: 小戎俴收
  lines:
  - {last: 011-15a.4, translation: 7-9}
  - {last: 011-15a.7, translation: 10-12}
  - {last: 011-15a.9, translation: 13-14}
  - {last: 011-16a.1, translation: 15-16}
- first: 011-16a.2
  last: 011-17a.1
  opening: 四牡孔阜
  lines:
  - {last: 011-16a.3, translation: 20-21}
  - {last: 011-16a.5, translation: 22-23}
  - {last: 011-16a.7, translation: 24-25}
  - {last: 011-16a.9, translation: 26-27}
  - {last: 011-17a.1, translation: 28-29}
- first: 011-17a.2
  last: 011-18a.1
  opening: 俴駟孔群
  lines:
  - {last: 011-17a.4, translation: 33-35}
  - {last: 011-17a.7, translation: 36-38}
  - {last: 011-17a.9, translation: 39-40}
  - {last: 011-18a.1, translation: 41-42}
