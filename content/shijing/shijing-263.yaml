section: shijing-da-ya-dang
title:
  zh: 常武
translationSource: corpus/shijing/shijing268.txt
corrections:
- {segment: 025-99a.3, old: 士，, new: 士。, reason: Verse punctuation.}
- {segment: 025-99a.4, old: 祖；, new: 祖，, reason: Verse punctuation.}
- {segment: 025-100a.3, old: 父：, new: 父。, reason: Verse punctuation.}
- {segment: 025-100a.8, old: 處？, new: 處，, reason: Verse punctuation.}
- {segment: 025-101a.4, old: 作：, new: 作，, reason: Verse punctuation.}
- {segment: 025-102a.2, old: 武。, new: 武，, reason: Verse punctuation.}
- {segment: 025-103a.2, old: 嘽。, new: 嘽，, reason: Verse punctuation.}
- {segment: 025-104a.2, old: 塞。, new: 塞，, reason: Verse punctuation.}
paragraphs:
- first: 025-99a.2
  last: 025-100a.1
  opening: 赫赫明明
  lines:
  - {last: 025-99a.3, translation: 8-9}
  - {last: 025-99a.5, translation: 10-11}
  - {last: 025-99a.7, translation: 12-13}
  - {last: 025-100a.1, translation: 14-15}
- first: 025-100a.2
  last: 025-101a.1
  opening: 王謂尹氏
  lines:
  - {last: 025-100a.3, translation: 20-21}
  - {last: 025-100a.5, translation: 22-23}
  - {last: 025-100a.7, translation: 24-25}
  - {last: 025-101a.1, translation: 26-27}
- first: 025-101a.2
  last: 025-102a.1
  opening: 赫赫業業
  lines:
  - {last: 025-101a.3, translation: 32-33}
  - {last: 025-101a.6, translation: 34-36}
  - {last: 025-102a.1, translation: 37-39}
- first: 025-102a.2
  last: 025-103a.1
  opening: 王奮厥武
  lines:
  - {last: 025-102a.3, translation: 44-45}
  - {last: 025-102a.5, translation: 46-47}
  - {last: 025-102a.7, translation: 48-49}
  - {last: 025-103a.1, translation: 50-51}
- first: 025-103a.2
  last: 025-104a.1
  opening: 王旅嘽嘽
  lines:
  - {last: 025-103a.4, translation: 56-58}
  - {last: 025-103a.6, translation: 59-60}
  - {last: 025-104a.1, translation: 61-63}
- first: 025-104a.2
  last: 025-105a.1
  opening: 王猶允塞
  lines:
  - {last: 025-104a.3, translation: 68-69}
  - {last: 025-104a.5, translation: 70-71}
  - {last: 025-104a.7, translation: 72-73}
  - {last: 025-105a.1, translation: 74-75}
