section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 巷伯
translationSource: corpus/shijing/shijing205.txt
corrections:
- {segment: 019-101a.1, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 019-102a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 019-103a.2, old: 翩。, new: 翩，, reason: Verse punctuation.}
- {segment: 019-103a.4, old: 也。, new: 也，, reason: Verse punctuation.}
- {segment: 019-104a.2, old: 幡。, new: 幡，, reason: Verse punctuation.}
- {segment: 019-105a.4, old: 天。, new: 天，, reason: Verse punctuation.}
paragraphs:
- first: 019-101a.1
  last: 019-102a.1
  opening: 萋兮斐兮
  lines:
  - {last: 019-101a.2, translation: 7-8}
  - {last: 019-102a.1, translation: 9-10}
- first: 019-102a.2
  last: 019-103a.1
  opening: 哆兮侈兮
  lines:
  - {last: 019-102a.3, translation: 14-15}
  - {last: 019-103a.1, translation: 16-17}
- first: 019-103a.2
  last: 019-103a.5
  opening: 緝緝翩翩
  lines:
  - {last: 019-103a.3, translation: 21-22}
  - {last: 019-103a.5, translation: 23-24}
- first: 019-104a.2
  last: 019-105a.1
  opening: 捷捷幡幡
  lines:
  - {last: 019-104a.3, translation: 28-29}
  - {last: 019-105a.1, translation: 30-31}
- first: 019-105a.2
  last: 019-106a.1
  opening: 驕人好好
  lines:
  - {last: 019-105a.3, translation: 35-36}
  - {last: 019-106a.1, translation: 37-39}
- first: 019-106a.2
  last: 019-107a.1
  opening: 彼譖人者
  lines:
  - {last: 019-106a.3, translation: 44-45}
  - {last: 019-106a.5, translation: 46-47}
  - {last: 019-106a.7, translation: 48-49}
  - {last: 019-107a.1, translation: 50-51}
- first: 019-107a.2
  last: 019-108a.1
  opening: 楊園之道
  lines:
  - {last: 019-107a.3, translation: 56-57}
  - {last: 019-107a.5, translation: 58-59}
  - {last: 019-108a.1, translation: 60-61}
