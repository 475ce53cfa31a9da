section: shijing-da-ya-sheng-min
title:
  zh: 卷阿
translationSource: corpus/shijing/shijing257.txt
corrections:
- {segment: 024-62a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 024-63a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 024-64a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 024-65a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 024-66a.5, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 024-67a.5, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 024-70a.3, old: 岡，, new: 岡。, reason: Verse punctuation.}
translationCorrections:
- {line: 33, old: ackowledged, new: acknowledged, reason: Misspelling.}
paragraphs:
- first: 024-62a.2
  last: 024-63a.1
  opening: 有卷者阿
  lines:
  - {last: 024-62a.3, translation: 7-8}
  - {last: 024-63a.1, translation: 9-11}
- first: 024-63a.2
  last: 024-63a.6
  opening: 伴奐爾游
  lines:
  - {last: 024-63a.3, translation: 15-16}
  - {last: 024-63a.6, translation: 17-19}
- first: 024-64a.2
  last: 024-64a.6
  opening: 爾土宇昄
  lines:
  - {last: 024-64a.3, translation: 25-26}
  - {last: 024-64a.6, translation: 27-29}
- first: 024-65a.2
  last: 024-65a.6
  opening: 爾受命長
  lines:
  - {last: 024-65a.3, translation: 33-34}
  - {last: 024-65a.6, translation: 35-37}
- first: 024-66a.2
  last: 024-66a.6
  opening: 有馮有翼
  lines:
  - {last: 024-66a.4, translation: 41-43}
  - {last: 024-66a.6, translation: 44-45}
- first: 024-67a.2
  last: 024-67a.6
  opening: 顒顒卬卬
  lines:
  - {last: 024-67a.4, translation: 49-51}
  - {last: 024-67a.6, translation: 52-53}
- first: 024-68a.2
  last: 024-69a.1
  opening: 鳳皇于飛
  lines:
  - {last: 024-68a.4, translation: 57-59}
  - {last: 024-69a.1, translation: 60-62}
- first: 024-69a.2
  last: 024-70a.1
  opening: 鳳皇于飛
  lines:
  - {last: 024-69a.4, translation: 66-68}
  - {last: 024-70a.1, translation: 69-71}
- first: 024-70a.2
  last: 024-71a.1
  opening: 鳳皇鳴矣
  lines:
  - {last: 024-70a.3, translation: 75-76}
  - {last: 024-70a.5, translation: 77-78}
  - {last: 024-71a.1, translation: 79-80}
- first: 024-71a.2
  last: 024-71a.7
  opening: 君子之車
  lines:
  - {last: 024-71a.3, translation: 84-85}
  - {last: 024-71a.5, translation: 86-87}
  - {last: 024-71a.7, translation: 88-89}
