section: shijing-da-ya-sheng-min
title:
  zh: 板
translationSource: corpus/shijing/shijing259.txt
corrections:
- {segment: 024-85a.3, old: 寮, new: 僚, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 024-83a.2, old: 板。, new: 板，, reason: Verse punctuation.}
- {segment: 024-85a.8, old: 言：, new: 言，, reason: Verse punctuation.}
- {segment: 024-87a.7, old: 葵？, new: 葵。, reason: Verse punctuation.}
- {segment: 024-88a.1, old: 師？, new: 師。, reason: Verse punctuation.}
- {segment: 024-88a.2, old: 民：, new: 民，, reason: Verse punctuation.}
- {segment: 024-88a.3, old: 篪；, new: 篪。, reason: Verse punctuation.}
- {segment: 024-88a.4, old: 圭；, new: 圭，, reason: Verse punctuation.}
- {segment: 024-88a.7, old: 易，, new: 易。, reason: Verse punctuation.}
- {segment: 024-89a.3, old: 垣，, new: 垣。, reason: Verse punctuation.}
paragraphs:
- first: 024-83a.2
  last: 024-84a.1
  opening: 上帝板板
  lines:
  - {last: 024-83a.3, translation: 8-9}
  - {last: 024-83a.5, translation: 10-11}
  - {last: 024-83a.7, translation: 12-13}
  - {last: 024-84a.1, translation: 14-15}
- first: 024-84a.2
  last: 024-84a.9
  opening: 天之方難
  lines:
  - {last: 024-84a.3, translation: 20-21}
  - {last: 024-84a.5, translation: 22-23}
  - {last: 024-84a.7, translation: 24-25}
  - {last: 024-84a.9, translation: 26-27}
- first: 024-85a.2
  last: 024-86a.1
  opening: 我雖異事
  lines:
  - {last: 024-85a.3, translation: 32-33}
  - {last: 024-85a.5, translation: 34-35}
  - {last: 024-85a.7, translation: 36-37}
  - {last: 024-86a.1, translation: 38-39}
- first: 024-86a.2
  last: 024-87a.1
  opening: 天之方虐
  lines:
  - {last: 024-86a.3, translation: 44-45}
  - {last: 024-86a.5, translation: 46-47}
  - {last: 024-86a.7, translation: 48-49}
  - {last: 024-87a.1, translation: 50-51}
- first: 024-87a.2
  last: 024-88a.1
  opening: 天之方懠
  lines:
  - {last: 024-87a.3, translation: 56-57}
  - {last: 024-87a.5, translation: 58-59}
  - {last: 024-87a.7, translation: 60-61}
  - {last: 024-88a.1, translation: 62-63}
- first: 024-88a.2
  last: 024-89a.1
  opening: 天之牖民
  lines:
  - {last: 024-88a.3, translation: 68-69}
  - {last: 024-88a.5, translation: 70-71}
  - {last: 024-88a.7, translation: 72-73}
  - {last: 024-89a.1, translation: 74-75}
- first: 024-89a.2
  last: 024-90a.1
  opening: 价人維藩
  lines:
  - {last: 024-89a.3, translation: 80-81}
  - {last: 024-89a.5, translation: 82-83}
  - {last: 024-89a.7, translation: 84-85}
  - {last: 024-90a.1, translation: 86-87}
- first: 024-90a.2
  last: 024-91a.1
  opening: 敬天之怒
  lines:
  - {last: 024-90a.3, translation: 92-93}
  - {last: 024-90a.5, translation: 94-95}
  - {last: 024-90a.7, translation: 96-97}
  - {last: 024-91a.1, translation: 98-99}
