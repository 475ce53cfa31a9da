section: shijing-zheng-feng
title:
  zh: 風雨
translationSource: corpus/shijing/shijing091.txt
corrections:
- {segment: 007-88a.1, old: 夷。, new: 夷？, reason: Verse punctuation.}
- {segment: 007-89a.1, old: 瘳。, new: 瘳？, reason: Verse punctuation.}
- {segment: 007-90a.1, old: 喜。, new: 喜？, reason: Verse punctuation.}
paragraphs:
- first: 007-87a.2
  last: 007-88a.1
  opening: 風雨淒淒
  lines:
  - {last: 007-87a.2, translation: 7-8}
  - {last: 007-88a.1, translation: 9-10}
- first: 007-88a.2
  last: 007-89a.1
  opening: 風雨瀟瀟
  lines:
  - {last: 007-88a.3, translation: 14-15}
  - {last: 007-89a.1, translation: 16-17}
- first: 007-89a.2
  last: 007-90a.1
  opening: 風雨如晦
  lines:
  - {last: 007-89a.3, translation: 21-22}
  - {last: 007-90a.1, translation: 23-24}
