section: shijing-da-ya-dang
title:
  zh: 江漢
translationSource: corpus/shijing/shijing267.txt
corrections:
- {segment: 025-90a.2, old: 江漢滔滔, new: 江漢浮浮, reason: Transposed words; siku-shijing has the received order.}
- {segment: 025-90a.3, old: 武夫浮浮, new: 武夫滔滔, reason: Transposed words; siku-shijing has the received order.}
- {segment: 025-90a.3, old: 匪安匪遊，, new: '', reason: 'Moved to the next segment, where its couplet is.'}
- {segment: 025-90a.4, old: 淮夷, new: 匪安匪遊，淮夷, reason: Moved from the previous segment to complete the couplet.}
- {segment: 025-92a.3, old: 虎：, new: 虎。, reason: Verse punctuation.}
- {segment: 025-92a.7, old: 極，, new: 極。, reason: Verse punctuation.}
- {segment: 025-93a.2, old: 虎：, new: 虎，, reason: Verse punctuation.}
- {segment: 025-93a.6, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 025-94a.3, old: 卣；, new: 卣，, reason: Verse punctuation.}
- {segment: 025-94a.8, old: 首：, new: 首，, reason: Verse punctuation.}
paragraphs:
- first: 025-90a.2
  last: 025-91a.1
  opening: 江漢浮浮
  lines:
  - {last: 025-90a.3, translation: 8-9}
  - {last: 025-90a.4, translation: 10-11}
  - {last: 025-90a.6, translation: 12-13}
  - {last: 025-91a.1, translation: 14-15}
- first: 025-91a.2
  last: 025-91a.9
  opening: 江漢湯湯
  lines:
  - {last: 025-91a.3, translation: 20-21}
  - {last: 025-91a.5, translation: 22-23}
  - {last: 025-91a.7, translation: 24-25}
  - {last: 025-91a.9, translation: 26-27}
- first: 025-92a.2
  last: 025-92a.9
  opening: 江漢之滸
  lines:
  - {last: 025-92a.3, translation: 32-33}
  - {last: 025-92a.5, translation: 34-35}
  - {last: 025-92a.7, translation: 36-37}
  - {last: 025-92a.9, translation: 38-39}
- first: 025-93a.2
  last: 025-94a.1
  opening: 王命召虎
  lines:
  - {last: 025-93a.3, translation: 44-45}
  - {last: 025-93a.5, translation: 46-47}
  - {last: 025-93a.7, translation: 48-49}
  - {last: 025-94a.1, translation: 50-51}
- first: 025-94a.2
  last: 025-95a.1
  opening: 釐爾圭瓚
  lines:
  - {last: 025-94a.4, translation: 57-59}
  - {last: 025-94a.7, translation: 60-62}
  - {last: 025-95a.1, translation: 63-64}
- first: 025-95a.2
  last: 025-96a.1
  opening: 虎拜稽首
  lines:
  - {last: 025-95a.3, translation: 69-70}
  - {last: 025-95a.5, translation: 71-72}
  - {last: 025-95a.7, translation: 73-74}
  - {last: 025-96a.1, translation: 75-76}
