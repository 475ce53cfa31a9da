section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 雨無正
translationSource: corpus/shijing/shijing199.txt
corrections:
- {segment: 019-42a.2, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 019-42a.3, old: 德？, new: 德。, reason: Verse punctuation.}
- {segment: 019-42a.7, old: 圖？, new: 圖。, reason: Verse punctuation.}
- {segment: 019-43a.3, old: 戾？, new: 戾。, reason: Verse punctuation.}
- {segment: 019-43a.5, old: 勩？, new: 勩。, reason: Verse punctuation.}
- {segment: 019-43a.6, old: 夫。, new: 夫，, reason: Verse punctuation.}
- {segment: 019-43a.8, old: 侯。, new: 侯，, reason: Verse punctuation.}
- {segment: 019-44a.2, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 019-44a.5, old: 臻？, new: 臻。, reason: Verse punctuation.}
- {segment: 019-44a.6, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 019-45a.2, old: 退？, new: 退，, reason: Verse punctuation.}
- {segment: 019-45a.3, old: 遂？, new: 遂。, reason: Verse punctuation.}
- {segment: 019-45a.5, old: 瘁？, new: 瘁。, reason: Verse punctuation.}
- {segment: 019-45a.6, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 019-46a.2, old: 言。, new: 言，, reason: Verse punctuation.}
- {segment: 019-46a.5, old: 言。, new: 言，, reason: Verse punctuation.}
- {segment: 019-47a.2, old: 仕？, new: 仕，, reason: Verse punctuation.}
paragraphs:
- first: 019-42a.2
  last: 019-42a.11
  opening: 浩浩昊天
  lines:
  - {last: 019-42a.3, translation: 8-9}
  - {last: 019-42a.5, translation: 10-11}
  - {last: 019-42a.7, translation: 12-13}
  - {last: 019-42a.9, translation: 14-15}
  - {last: 019-42a.11, translation: 16-17}
- first: 019-43a.2
  last: 019-44a.1
  opening: 周宗既滅
  lines:
  - {last: 019-43a.3, translation: 22-23}
  - {last: 019-43a.5, translation: 24-25}
  - {last: 019-43a.7, translation: 26-27}
  - {last: 019-43a.9, translation: 28-29}
  - {last: 019-44a.1, translation: 30-31}
- first: 019-44a.2
  last: 019-45a.1
  opening: 如何昊天
  lines:
  - {last: 019-44a.3, translation: 36-37}
  - {last: 019-44a.5, translation: 38-39}
  - {last: 019-44a.7, translation: 40-41}
  - {last: 019-45a.1, translation: 42-43}
- first: 019-45a.2
  last: 019-45a.9
  opening: 戎成不退
  lines:
  - {last: 019-45a.3, translation: 48-49}
  - {last: 019-45a.5, translation: 50-51}
  - {last: 019-45a.7, translation: 52-53}
  - {last: 019-45a.9, translation: 54-55}
- first: 019-46a.2
  last: 019-46a.7
  opening: 哀哉不能
  lines:
  - {last: 019-46a.4, translation: 60-62}
  - {last: 019-46a.7, translation: 63-65}
- first: 019-47a.2
  last: 019-47a.7
  opening: 維曰于仕
  lines:
  - {last: 019-47a.3, translation: 70-71}
  - {last: 019-47a.5, translation: 72-73}
  - {last: 019-47a.7, translation: 74-75}
- first: 019-48a.2
  last: 019-49a.1
  opening: 謂爾遷于
  lines:
  - {last: 019-48a.3, translation: 80-81}
  - {last: 019-48a.5, translation: 82-83}
  - {last: 019-49a.1, translation: 84-85}
