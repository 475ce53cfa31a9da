section: shijing-bei-feng
title:
  zh: 谷風
translationSource: corpus/shijing/shijing036.txt
corrections:
- {segment: 003-70a.3, old: 其止, new: 其沚, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 003-68a.2, old: 風。, new: 風，, reason: Verse punctuation.}
- {segment: 003-71a.1, old: 後。, new: 後？, reason: Verse punctuation.}
paragraphs:
- first: 003-68a.2
  last: 003-69a.1
  opening: 習習谷風
  lines:
  - {last: 003-68a.3, translation: 8-9}
  - {last: 003-68a.5, translation: 10-11}
  - {last: 003-68a.7, translation: 12-13}
  - {last: 003-69a.1, translation: 14-15}
- first: 003-69a.2
  last: 003-70a.1
  opening: 行道遲遲
  lines:
  - {last: 003-69a.3, translation: 20-21}
  - {last: 003-69a.5, translation: 22-23}
  - {last: 003-69a.7, translation: 24-25}
  - {last: 003-70a.1, translation: 26-27}
- first: 003-70a.2
  last: 003-71a.1
  opening: 涇以渭濁
  lines:
  - {last: 003-70a.3, translation: 32-33}
  - {last: 003-70a.5, translation: 34-35}
  - {last: 003-70a.7, translation: 36-37}
  - {last: 003-71a.1, translation: 38-39}
- first: 003-71a.2
  last: 003-71a.9
  opening: 就其深矣
  lines:
  - {last: 003-71a.3, translation: 44-45}
  - {last: 003-71a.5, translation: 46-47}
  - {last: 003-71a.7, translation: 48-49}
  - {last: 003-71a.9, translation: 50-51}
- first: 003-72a.2
  last: 003-73a.1
  opening: 不我能慉
  lines:
  - {last: 003-72a.3, translation: 56-57}
  - {last: 003-72a.5, translation: 58-59}
  - {last: 003-72a.7, translation: 60-61}
  - {last: 003-73a.1, translation: 62-63}
- first: 003-73a.2
  last: 003-74a.1
  opening: 我有旨蓄
  lines:
  - {last: 003-73a.3, translation: 68-69}
  - {last: 003-73a.5, translation: 70-71}
  - {last: 003-73a.7, translation: 72-73}
  - {last: 003-74a.1, translation: 74-75}
