section: shijing-tang-feng
title:
  zh: 無衣
translationSource: corpus/shijing/shijing123.txt
corrections:
- {segment: 010-48a.2, old: 衣七兮？, new: 衣？七兮。, reason: Verse punctuation.}
- {segment: 010-49a.2, old: 衣六兮？, new: 衣？六兮。, reason: Verse punctuation.}
paragraphs:
- first: 010-48a.2
  last: 010-49a.1
  opening: 豈曰無衣
  lines:
  - {last: 010-48a.2, translation: 6-7}
  - {last: 010-49a.1, translation: 8-9}
- first: 010-49a.2
  last: 010-50a.1
  opening: 豈曰無衣
  lines:
  - {last: 010-49a.2, translation: 13-14}
  - {last: 010-50a.1, translation: 15-16}
