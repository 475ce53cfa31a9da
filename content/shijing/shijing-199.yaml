section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 何人斯
translationSource: corpus/shijing/shijing204.txt
corrections:
- {segment: 019-90a.2, old: 斯。, new: 斯？, reason: Verse punctuation.}
- {segment: 019-90a.3, old: 艱？, new: 艱。, reason: Verse punctuation.}
- {segment: 019-90a.6, old: 從，, new: 從？, reason: Verse punctuation.}
- {segment: 019-91a.1, old: 云？, new: 云。, reason: Verse punctuation.}
- {segment: 019-91a.6, old: 今：, new: 今，, reason: Verse punctuation.}
- {segment: 019-92a.2, old: 斯。, new: 斯？, reason: Verse punctuation.}
- {segment: 019-92a.3, old: 陳，, new: 陳？, reason: Verse punctuation.}
- {segment: 019-93a.2, old: 斯。, new: 斯？, reason: Verse punctuation.}
- {segment: 019-93a.3, old: 風？, new: 風。, reason: Verse punctuation.}
- {segment: 019-95a.1, old: 盱。, new: 盱？, reason: Verse punctuation.}
- {segment: 019-96a.5, old: 知？, new: 知。, reason: Verse punctuation.}
- {segment: 019-97a.5, old: 極？, new: 極。, reason: Verse punctuation.}
paragraphs:
- first: 019-90a.2
  last: 019-91a.1
  opening: 彼何人斯
  lines:
  - {last: 019-90a.3, translation: 7-8}
  - {last: 019-90a.5, translation: 9-10}
  - {last: 019-91a.1, translation: 11-12}
- first: 019-91a.2
  last: 019-92a.1
  opening: 二人從行
  lines:
  - {last: 019-91a.3, translation: 16-17}
  - {last: 019-91a.5, translation: 18-19}
  - {last: 019-92a.1, translation: 20-21}
- first: 019-92a.2
  last: 019-92a.7
  opening: 彼何人斯
  lines:
  - {last: 019-92a.3, translation: 25-26}
  - {last: 019-92a.5, translation: 27-28}
  - {last: 019-92a.7, translation: 29-30}
- first: 019-93a.2
  last: 019-94a.1
  opening: 彼何人斯
  lines:
  - {last: 019-93a.3, translation: 34-35}
  - {last: 019-93a.5, translation: 36-37}
  - {last: 019-94a.1, translation: 38-39}
- first: 019-94a.2
  last: 019-95a.1
  opening: 爾之安行
  lines:
  - {last: 019-94a.3, translation: 43-44}
  - {last: 019-94a.5, translation: 45-46}
  - {last: 019-95a.1, translation: 47-48}
- first: 019-95a.2
  last: 019-96a.1
  opening: 爾還而入
  lines:
  - {last: 019-95a.3, translation: 52-53}
  - {last: 019-95a.5, translation: 54-55}
  - {last: 019-96a.1, translation: 56-57}
- first: 019-96a.2
  last: 019-97a.1
  opening: 伯氏吹壎
  lines:
  - {last: 019-96a.3, translation: 61-62}
  - {last: 019-96a.5, translation: 63-64}
  - {last: 019-97a.1, translation: 65-66}
- first: 019-97a.2
  last: 019-98a.1
  opening: 為鬼為蜮
  lines:
  - {last: 019-97a.3, translation: 70-71}
  - {last: 019-97a.5, translation: 72-73}
  - {last: 019-98a.1, translation: 74-75}
