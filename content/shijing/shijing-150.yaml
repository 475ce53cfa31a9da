section: shijing-cao-feng
title:
  zh: 蜉蝣
translationSource: corpus/shijing/shijing151.txt
corrections:
- {segment: 014-3a.2, old: 羽。, new: 羽，, reason: Verse punctuation.}
- {segment: 014-4a.1, old: 處？, new: 處。, reason: Verse punctuation.}
- {segment: 014-4a.2, old: 翼。, new: 翼，, reason: Verse punctuation.}
- {segment: 014-5a.1, old: 息？, new: 息。, reason: Verse punctuation.}
- {segment: 014-6a.1, old: 說？, new: 說。, reason: Verse punctuation.}
paragraphs:
- first: 014-3a.2
  last: 014-4a.1
  opening: 蜉蝣之羽
  lines:
  - {last: 014-3a.3, translation: 7-8}
  - {last: 014-4a.1, translation: 9-10}
- first: 014-4a.2
  last: 014-5a.1
  opening: 蜉蝣之翼
  lines:
  - {last: 014-4a.3, translation: 14-15}
  - {last: 014-5a.1, translation: 16-17}
- first: 014-5a.2
  last: 014-6a.1
  opening: 蜉蝣掘閱
  lines:
  - {last: 014-5a.3, translation: 21-22}
  - {last: 014-6a.1, translation: 23-24}
