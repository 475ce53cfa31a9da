section: shijing-zheng-feng
title:
  zh: 遵大路
translationSource: corpus/shijing/shijing082.txt
corrections:
- {segment: 007-40a.2, old: 大道, new: 大路, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 007-40a.1, old: 也？, new: 也。, reason: Verse punctuation.}
- {segment: 007-40a.4, old: 也？, new: 也。, reason: Verse punctuation.}
paragraphs:
- first: 007-39a.2
  last: 007-40a.1
  opening: 遵大路兮
  lines:
  - {last: 007-39a.3, translation: 7-8}
  - {last: 007-40a.1, translation: 9-10}
- first: 007-40a.2
  last: 007-40a.4
  opening: 遵大路兮
  lines:
  - {last: 007-40a.2, translation: 14-15}
  - {last: 007-40a.4, translation: 16-17}
