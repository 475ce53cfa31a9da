section: shijing-da-ya-dang
title:
  zh: 蕩
translationSource: corpus/shijing/shijing260.txt
corrections:
- {segment: 025-3a.2, old: 帝。, new: 帝，, reason: Verse punctuation.}
- {segment: 025-3a.4, old: 帝。, new: 帝，, reason: Verse punctuation.}
- {segment: 025-3a.5, old: 辟？, new: 辟。, reason: Verse punctuation.}
- {segment: 025-3a.7, old: 諶？, new: 諶。, reason: Verse punctuation.}
- {segment: 025-4a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
- {segment: 025-4a.4, old: 禦？, new: 禦，, reason: Verse punctuation.}
- {segment: 025-4a.5, old: 克？, new: 克。, reason: Verse punctuation.}
- {segment: 025-4a.6, old: 位？, new: 位，, reason: Verse punctuation.}
- {segment: 025-4a.7, old: 服？, new: 服。, reason: Verse punctuation.}
- {segment: 025-5a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
- {segment: 025-6a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
- {segment: 025-7a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
- {segment: 025-7a.7, old: 晦，, new: 晦。, reason: Verse punctuation.}
- {segment: 025-8a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
- {segment: 025-9a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
- {segment: 025-9a.8, old: 聽？, new: 聽，, reason: Verse punctuation.}
- {segment: 025-10a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
- {segment: 025-10a.4, old: 言：, new: 言，, reason: Verse punctuation.}
- {segment: 025-10a.5, old: 揭，, new: 揭。, reason: Verse punctuation.}
paragraphs:
- first: 025-3a.2
  last: 025-4a.1
  opening: 蕩蕩上帝
  lines:
  - {last: 025-3a.3, translation: 8-9}
  - {last: 025-3a.5, translation: 10-11}
  - {last: 025-3a.7, translation: 12-13}
  - {last: 025-4a.1, translation: 14-15}
- first: 025-4a.2
  last: 025-5a.1
  opening: 文王曰咨
  lines:
  - {last: 025-4a.3, translation: 20-21}
  - {last: 025-4a.5, translation: 22-23}
  - {last: 025-4a.7, translation: 24-25}
  - {last: 025-5a.1, translation: 26-27}
- first: 025-5a.2
  last: 025-6a.1
  opening: 文王曰咨
  lines:
  - {last: 025-5a.3, translation: 32-33}
  - {last: 025-5a.5, translation: 34-35}
  - {last: 025-5a.7, translation: 36-37}
  - {last: 025-6a.1, translation: 38-39}
- first: 025-6a.2
  last: 025-7a.1
  opening: 文王曰咨
  lines:
  - {last: 025-6a.3, translation: 44-45}
  - {last: 025-6a.5, translation: 46-47}
  - {last: 025-6a.7, translation: 48-49}
  - {last: 025-7a.1, translation: 50-51}
- first: 025-7a.2
  last: 025-8a.1
  opening: 文王曰咨
  lines:
  - {last: 025-7a.3, translation: 56-57}
  - {last: 025-7a.5, translation: 58-59}
  - {last: 025-7a.7, translation: 60-61}
  - {last: 025-8a.1, translation: 62-63}
- first: 025-8a.2
  last: 025-9a.1
  opening: 文王曰咨
  lines:
  - {last: 025-8a.3, translation: 68-69}
  - {last: 025-8a.5, translation: 70-71}
  - {last: 025-8a.7, translation: 72-73}
  - {last: 025-9a.1, translation: 74-75}
- first: 025-9a.2
  last: 025-10a.1
  opening: 文王曰咨
  lines:
  - {last: 025-9a.3, translation: 80-81}
  - {last: 025-9a.5, translation: 82-83}
  - {last: 025-9a.7, translation: 84-85}
  - {last: 025-10a.1, translation: 86-87}
- first: 025-10a.2
  last: 025-11a.1
  opening: 文王曰咨
  lines:
  - {last: 025-10a.3, translation: 92-93}
  - {last: 025-10a.5, translation: 94-95}
  - {last: 025-10a.7, translation: 96-97}
  - {last: 025-11a.1, translation: 98-99}
