section: shijing-zhou-song
title:
  zh: 閔予小子
translationSource: corpus/shijing/shijing291.txt
corrections:
- {segment: 028-3a.2, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 028-3a.5, old: 考。, new: 考，, reason: Verse punctuation.}
- {segment: 028-3a.7, old: 祖。, new: 祖，, reason: Verse punctuation.}
- {segment: 028-3a.9, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 028-3a.11, old: 王。, new: 王，, reason: Verse punctuation.}
paragraphs:
- first: 028-3a.2
  last: 028-4a.1
  opening: 閔予小子
  lines:
  - {last: 028-3a.4, translation: 10-12}
  - {last: 028-3a.6, translation: 13-14}
  - {last: 028-3a.8, translation: 15-16}
  - {last: 028-3a.10, translation: 17-18}
  - {last: 028-4a.1, translation: 19-20}
