section: shijing-wey-feng
title:
  zh: 氓
translationSource: corpus/shijing/shijing059.txt
corrections:
- {segment: 005-25a.9, old: 貣, new: 貳, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 005-23a.9, old: 言？, new: 言。, reason: Verse punctuation.}
- {segment: 005-27a.2, old: 老。, new: 老，, reason: Verse punctuation.}
- {segment: 005-27a.3, old: 怨？, new: 怨。, reason: Verse punctuation.}
- {segment: 005-28a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
- first: 005-22a.2
  last: 005-22a.11
  opening: 氓之蚩蚩
  lines:
  - {last: 005-22a.3, translation: 12-13}
  - {last: 005-22a.5, translation: 14-15}
  - {last: 005-22a.7, translation: 16-17}
  - {last: 005-22a.9, translation: 18-19}
  - {last: 005-22a.11, translation: 20-21}
- first: 005-23a.2
  last: 005-23a.11
  opening: 乘彼垝垣
  lines:
  - {last: 005-23a.3, translation: 25-26}
  - {last: 005-23a.5, translation: 27-28}
  - {last: 005-23a.7, translation: 29-30}
  - {last: 005-23a.9, translation: 31-32}
  - {last: 005-23a.11, translation: 33-34}
- first: 005-24a.2
  last: 005-24a.11
  opening: 桑之未落
  lines:
  - {last: 005-24a.3, translation: 38-39}
  - {last: 005-24a.5, translation: 40-41}
  - {last: 005-24a.7, translation: 42-43}
  - {last: 005-24a.9, translation: 44-45}
  - {last: 005-24a.11, translation: 46-47}
- first: 005-25a.2
  last: 005-26a.1
  opening: 桑之落矣
  lines:
  - {last: 005-25a.3, translation: 51-52}
  - {last: 005-25a.5, translation: 53-54}
  - {last: 005-25a.7, translation: 55-56}
  - {last: 005-25a.9, translation: 57-58}
  - {last: 005-26a.1, translation: 59-60}
- first: 005-26a.2
  last: 005-26a.11
  opening: 三歲為婦
  lines:
  - {last: 005-26a.3, translation: 64-65}
  - {last: 005-26a.5, translation: 66-67}
  - {last: 005-26a.7, translation: 68-69}
  - {last: 005-26a.9, translation: 70-71}
  - {last: 005-26a.11, translation: 72-73}
- first: 005-27a.2
  last: 005-28a.1
  opening: 及爾偕老
  lines:
  - {last: 005-27a.3, translation: 77-78}
  - {last: 005-27a.5, translation: 79-80}
  - {last: 005-27a.7, translation: 81-82}
  - {last: 005-27a.9, translation: 83-84}
  - {last: 005-28a.1, translation: 85-86}
