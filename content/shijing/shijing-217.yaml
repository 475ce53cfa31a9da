section: shijing-xiao-ya-fu-tian
title:
  zh: 頍弁
translationSource: corpus/shijing/shijing222.txt
corrections:
- {segment: 021-44a.2, old: 弁。, new: 弁，, reason: Verse punctuation.}
- {segment: 021-45a.2, old: 弁。, new: 弁，, reason: Verse punctuation.}
- {segment: 021-46a.2, old: 弁。, new: 弁，, reason: Verse punctuation.}
paragraphs:
- first: 021-44a.2
  last: 021-45a.1
  opening: 有頍者弁
  lines:
  - {last: 021-44a.3, translation: 9-10}
  - {last: 021-44a.5, translation: 11-12}
  - {last: 021-44a.7, translation: 13-14}
  - {last: 021-44a.9, translation: 15-16}
  - {last: 021-44a.11, translation: 17-18}
  - {last: 021-45a.1, translation: 19-20}
- first: 021-45a.2
  last: 021-46a.1
  opening: 有頍者弁
  lines:
  - {last: 021-45a.3, translation: 26-27}
  - {last: 021-45a.5, translation: 28-29}
  - {last: 021-45a.7, translation: 30-31}
  - {last: 021-45a.9, translation: 32-33}
  - {last: 021-45a.11, translation: 34-35}
  - {last: 021-46a.1, translation: 36-37}
- first: 021-46a.2
  last: 021-47a.1
  opening: 有頍者弁
  lines:
  - {last: 021-46a.3, translation: 43-44}
  - {last: 021-46a.5, translation: 45-46}
  - {last: 021-46a.7, translation: 47-48}
  - {last: 021-46a.9, translation: 49-50}
  - {last: 021-46a.11, translation: 51-52}
  - {last: 021-47a.1, translation: 53-54}
