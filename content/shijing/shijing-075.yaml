section: shijing-zheng-feng
title:
  zh: 緇衣
translationSource: corpus/shijing/shijing076.txt
corrections:
- {segment: 007-3a.3, old: 敝、, new: 敝, reason: Verse punctuation.}
- {segment: 007-3a.5, old: 還、, new: 還, reason: Verse punctuation.}
- {segment: 007-4a.3, old: 敝、, new: 敝, reason: Verse punctuation.}
- {segment: 007-4a.5, old: 還、, new: 還, reason: Verse punctuation.}
- {segment: 007-5a.3, old: 敝、, new: 敝, reason: Verse punctuation.}
- {segment: 007-5a.5, old: 還、, new: 還, reason: Verse punctuation.}
paragraphs:
- first: 007-3a.2
  last: 007-3a.5
  opening: 緇衣之宜
  lines:
  - {last: 007-3a.3, translation: 7-8}
  - {last: 007-3a.5, translation: 9-10}
- first: 007-4a.2
  last: 007-4a.5
  opening: 緇衣之好
  lines:
  - {last: 007-4a.3, translation: 14-15}
  - {last: 007-4a.5, translation: 16-17}
- first: 007-5a.2
  last: 007-5a.5
  opening: 緇衣之蓆
  lines:
  - {last: 007-5a.3, translation: 21-22}
  - {last: 007-5a.5, translation: 23-24}
