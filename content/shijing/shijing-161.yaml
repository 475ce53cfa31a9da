section: shijing-xiao-ya-lu-ming
title:
  zh: 鹿鳴
translationSource: corpus/shijing/shijing162.txt
corrections:
- {segment: 016-3a.6, old: 簧？, new: 簧，, reason: Verse punctuation.}
- {segment: 016-5a.5, old: 琴，, new: 琴。, reason: Verse punctuation.}
- {segment: 016-5a.6, old: 琴？, new: 琴，, reason: Verse punctuation.}
paragraphs:
- first: 016-3a.2
  last: 016-4a.1
  opening: 呦呦鹿鳴
  lines:
  - {last: 016-3a.3, translation: 4-5}
  - {last: 016-3a.5, translation: 6-7}
  - {last: 016-3a.7, translation: 8-9}
  - {last: 016-4a.1, translation: 10-11}
- first: 016-4a.2
  last: 016-5a.1
  opening: 呦呦鹿鳴
  lines:
  - {last: 016-4a.3, translation: 16-17}
  - {last: 016-4a.5, translation: 18-19}
  - {last: 016-4a.7, translation: 20-21}
  - {last: 016-5a.1, translation: 22-23}
- first: 016-5a.2
  last: 016-6a.1
  opening: 呦呦鹿鳴
  lines:
  - {last: 016-5a.3, translation: 28-29}
  - {last: 016-5a.5, translation: 30-31}
  - {last: 016-5a.7, translation: 32-33}
  - {last: 016-6a.1, translation: 34-35}
