section: shijing-xiao-ya-hong-yan
title:
  zh: 鶴鳴
translationSource: corpus/shijing/shijing189.txt
corrections:
- {segment: 018-21a.7, old: 檀；, new: 檀，, reason: Verse punctuation.}
- {segment: 018-22a.7, old: 檀；, new: 檀，, reason: Verse punctuation.}
paragraphs:
- first: 018-21a.2
  last: 018-21a.10
  opening: 鶴鳴于九
  lines:
  - {last: 018-21a.3, translation: 8-9}
  - {last: 018-21a.5, translation: 10-11}
  - {last: 018-21a.8, translation: 12-14}
  - {last: 018-21a.10, translation: 15-16}
- first: 018-22a.2
  last: 018-22a.10
  opening: 鶴鳴于九
  lines:
  - {last: 018-22a.3, translation: 21-22}
  - {last: 018-22a.5, translation: 23-24}
  - {last: 018-22a.8, translation: 25-27}
  - {last: 018-22a.10, translation: 28-29}
