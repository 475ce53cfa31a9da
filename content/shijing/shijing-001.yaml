section: shijing-zhou-nan
title:
  zh: 關雎
translationSource: corpus/shijing/shijing002.txt
corrections:
- {segment: 001-4a.8, old: 哉。, new: 哉，, reason: Verse punctuation.}
paragraphs:
- first: 001-3a.2
  last: 001-4a.1
  opening: 關關雎鳩
  lines:
  - {last: 001-3a.3, translation: 15-16}
  - {last: 001-4a.1, translation: 17-18}
- first: 001-4a.2
  last: 001-4a.9
  opening: 參差荇菜
  lines:
  - {last: 001-4a.3, translation: 22-23}
  - {last: 001-4a.5, translation: 24-25}
  - {last: 001-4a.7, translation: 26-27}
  - {last: 001-4a.9, translation: 28-29}
- first: 001-5a.2
  last: 001-5a.9
  opening: 參差荇菜
  lines:
  - {last: 001-5a.3, translation: 33-34}
  - {last: 001-5a.5, translation: 35-36}
  - {last: 001-5a.7, translation: 37-38}
  - {last: 001-5a.9, translation: 39-40}
