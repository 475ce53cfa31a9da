section: shijing-da-ya-wen-wang
title:
  zh: 皇矣
translationSource: corpus/shijing/shijing246.txt
corrections:
- {segment: 023-62a.12, old: 天子, new: 天立, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 023-61a.2, old: 帝。, new: 帝，, reason: Verse punctuation.}
- {segment: 023-61a.6, old: 國。, new: 國，, reason: Verse punctuation.}
- {segment: 023-61a.8, old: 國。, new: 國，, reason: Verse punctuation.}
- {segment: 023-61a.9, old: 度？, new: 度。, reason: Verse punctuation.}
- {segment: 023-63a.2, old: 山：, new: 山，, reason: Verse punctuation.}
- {segment: 023-63a.7, old: 季。, new: 季，, reason: Verse punctuation.}
- {segment: 023-64a.2, old: 季。, new: 季，, reason: Verse punctuation.}
- {segment: 023-64a.6, old: 類；, new: 類，, reason: Verse punctuation.}
- {segment: 023-64a.7, old: 君，, new: 君。, reason: Verse punctuation.}
- {segment: 023-65a.2, old: 王：, new: 王。, reason: Verse punctuation.}
- {segment: 023-66a.3, old: 疆。, new: 疆，, reason: Verse punctuation.}
- {segment: 023-66a.4, old: 岡：, new: 岡。, reason: Verse punctuation.}
- {segment: 023-66a.5, old: 陵。, new: 陵，, reason: Verse punctuation.}
- {segment: 023-66a.7, old: 泉。, new: 泉，, reason: Verse punctuation.}
- {segment: 023-67a.2, old: 王：, new: 王，, reason: Verse punctuation.}
- {segment: 023-67a.3, old: 德，, new: 德。, reason: Verse punctuation.}
- {segment: 023-67a.8, old: 王：, new: 王，, reason: Verse punctuation.}
paragraphs:
- first: 023-61a.2
  last: 023-61a.13
  opening: 皇矣上帝
  lines:
  - {last: 023-61a.3, translation: 9-10}
  - {last: 023-61a.5, translation: 11-12}
  - {last: 023-61a.7, translation: 13-14}
  - {last: 023-61a.9, translation: 15-16}
  - {last: 023-61a.11, translation: 17-18}
  - {last: 023-61a.13, translation: 19-20}
- first: 023-62a.2
  last: 023-62a.13
  opening: 作之屏之
  lines:
  - {last: 023-62a.3, translation: 26-27}
  - {last: 023-62a.5, translation: 28-29}
  - {last: 023-62a.7, translation: 30-31}
  - {last: 023-62a.9, translation: 32-33}
  - {last: 023-62a.11, translation: 34-35}
  - {last: 023-62a.13, translation: 36-37}
- first: 023-63a.2
  last: 023-63a.13
  opening: 帝省其山
  lines:
  - {last: 023-63a.4, translation: 44-46}
  - {last: 023-63a.6, translation: 47-48}
  - {last: 023-63a.9, translation: 49-51}
  - {last: 023-63a.11, translation: 52-53}
  - {last: 023-63a.13, translation: 54-55}
- first: 023-64a.2
  last: 023-64a.13
  opening: 維此王季
  lines:
  - {last: 023-64a.4, translation: 61-63}
  - {last: 023-64a.7, translation: 64-66}
  - {last: 023-64a.9, translation: 67-68}
  - {last: 023-64a.11, translation: 69-70}
  - {last: 023-64a.13, translation: 71-72}
- first: 023-65a.2
  last: 023-65a.13
  opening: 帝謂文王
  lines:
  - {last: 023-65a.2, translation: '78'}
  - {last: 023-65a.5, translation: 79-81}
  - {last: 023-65a.8, translation: 82-84}
  - {last: 023-65a.11, translation: 85-87}
  - {last: 023-65a.13, translation: 88-89}
- first: 023-66a.2
  last: 023-67a.1
  opening: 依其在京
  lines:
  - {last: 023-66a.4, translation: 95-97}
  - {last: 023-66a.6, translation: 98-99}
  - {last: 023-66a.8, translation: 100-101}
  - {last: 023-66a.11, translation: 102-104}
  - {last: 023-67a.1, translation: 105-106}
- first: 023-67a.2
  last: 023-67a.13
  opening: 帝謂文王
  lines:
  - {last: 023-67a.3, translation: 111-112}
  - {last: 023-67a.5, translation: 113-114}
  - {last: 023-67a.7, translation: 115-116}
  - {last: 023-67a.10, translation: 117-119}
  - {last: 023-67a.13, translation: 120-122}
- first: 023-68a.2
  last: 023-69a.1
  opening: 臨衝閑閑
  lines:
  - {last: 023-68a.3, translation: 128-129}
  - {last: 023-68a.5, translation: 130-131}
  - {last: 023-68a.8, translation: 132-134}
  - {last: 023-68a.10, translation: 135-136}
  - {last: 023-69a.1, translation: 137-139}
