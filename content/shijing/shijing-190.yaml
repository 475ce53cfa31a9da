section: shijing-xiao-ya-hong-yan
title:
  zh: 無羊
translationSource: corpus/shijing/shijing195.txt
corrections:
- {segment: 018-66a.2, old: 夢：, new: 夢，, reason: Verse punctuation.}
- {segment: 018-66a.4, old: 矣。, new: 矣，, reason: Verse punctuation.}
- {segment: 018-66a.5, old: 之：, new: 之。, reason: Verse punctuation.}
- {segment: 018-66a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
- {segment: 018-66a.8, old: 矣？, new: 矣，, reason: Verse punctuation.}
paragraphs:
- first: 018-63a.2
  last: 018-63a.9
  opening: 誰謂爾無
  lines:
  - {last: 018-63a.3, translation: 8-9}
  - {last: 018-63a.5, translation: 10-11}
  - {last: 018-63a.7, translation: 12-13}
  - {last: 018-63a.9, translation: 14-15}
- first: 018-64a.2
  last: 018-64a.9
  opening: 或降于阿
  lines:
  - {last: 018-64a.4, translation: 20-22}
  - {last: 018-64a.7, translation: 23-25}
  - {last: 018-64a.9, translation: 26-27}
- first: 018-65a.2
  last: 018-66a.1
  opening: 爾牧來思
  lines:
  - {last: 018-65a.4, translation: 32-34}
  - {last: 018-65a.7, translation: 35-37}
  - {last: 018-66a.1, translation: 38-39}
- first: 018-66a.2
  last: 018-67a.1
  opening: 牧人乃夢
  lines:
  - {last: 018-66a.3, translation: 44-45}
  - {last: 018-66a.5, translation: 46-47}
  - {last: 018-66a.7, translation: 48-49}
  - {last: 018-67a.1, translation: 50-51}
