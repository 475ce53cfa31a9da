section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 正月
translationSource: corpus/shijing/shijing197.txt
corrections:
- {segment: 019-15a.7, old: 哀我小心，, new: '', reason: 'Moved to the next segment, where its couplet is.'}
- {segment: 019-16a.1, old: 癙憂以痒。, new: 哀我小心，癙憂以痒。, reason: Moved from the previous segment to complete the couplet.}
- {segment: 019-17a.6, old: 斯。, new: 斯，, reason: Verse punctuation.}
- {segment: 019-18a.8, old: 帝。, new: 帝，, reason: Verse punctuation.}
- {segment: 019-19a.2, old: 卑？, new: 卑，, reason: Verse punctuation.}
- {segment: 019-20a.2, old: 高？, new: 高，, reason: Verse punctuation.}
- {segment: 019-20a.4, old: 厚？, new: 厚，, reason: Verse punctuation.}
- {segment: 019-20a.8, old: 人。, new: 人，, reason: Verse punctuation.}
- {segment: 019-23a.1, old: 之？, new: 之。, reason: Verse punctuation.}
- {segment: 019-25a.1, old: 意？, new: 意。, reason: Verse punctuation.}
translationCorrections:
- {line: 115, old: asistance, new: assistance, reason: Misspelling.}
paragraphs:
- first: 019-15a.2
  last: 019-16a.1
  opening: 正月繁霜
  lines:
  - {last: 019-15a.3, translation: 8-9}
  - {last: 019-15a.5, translation: 10-11}
  - {last: 019-15a.7, translation: 12-13}
  - {last: 019-16a.1, translation: 14-15}
- first: 019-16a.2
  last: 019-17a.1
  opening: 父母生我
  lines:
  - {last: 019-16a.3, translation: 20-21}
  - {last: 019-16a.5, translation: 22-23}
  - {last: 019-16a.7, translation: 24-25}
  - {last: 019-17a.1, translation: 26-27}
- first: 019-17a.2
  last: 019-18a.1
  opening: 憂心惸惸
  lines:
  - {last: 019-17a.3, translation: 32-33}
  - {last: 019-17a.5, translation: 34-35}
  - {last: 019-17a.7, translation: 36-37}
  - {last: 019-18a.1, translation: 38-39}
- first: 019-18a.2
  last: 019-19a.1
  opening: 瞻彼中林
  lines:
  - {last: 019-18a.3, translation: 44-45}
  - {last: 019-18a.5, translation: 46-47}
  - {last: 019-18a.7, translation: 48-49}
  - {last: 019-19a.1, translation: 50-51}
- first: 019-19a.2
  last: 019-20a.1
  opening: 謂山蓋卑
  lines:
  - {last: 019-19a.3, translation: 56-57}
  - {last: 019-19a.5, translation: 58-59}
  - {last: 019-19a.7, translation: 60-61}
  - {last: 019-20a.1, translation: 62-63}
- first: 019-20a.2
  last: 019-21a.1
  opening: 謂天蓋高
  lines:
  - {last: 019-20a.3, translation: 68-69}
  - {last: 019-20a.5, translation: 70-71}
  - {last: 019-20a.7, translation: 72-73}
  - {last: 019-21a.1, translation: 74-75}
- first: 019-21a.2
  last: 019-22a.1
  opening: 瞻彼阪田
  lines:
  - {last: 019-21a.3, translation: 80-81}
  - {last: 019-21a.5, translation: 82-83}
  - {last: 019-21a.7, translation: 84-85}
  - {last: 019-22a.1, translation: 86-87}
- first: 019-22a.2
  last: 019-23a.1
  opening: 心之憂矣
  lines:
  - {last: 019-22a.3, translation: 92-93}
  - {last: 019-22a.5, translation: 94-95}
  - {last: 019-22a.7, translation: 96-97}
  - {last: 019-23a.1, translation: 98-99}
- first: 019-23a.2
  last: 019-24a.1
  opening: 終其永懷
  lines:
  - {last: 019-23a.3, translation: 104-105}
  - {last: 019-23a.5, translation: 106-107}
  - {last: 019-24a.1, translation: 108-109}
- first: 019-24a.2
  last: 019-25a.1
  opening: 無棄爾輔
  lines:
  - {last: 019-24a.3, translation: 114-115}
  - {last: 019-24a.5, translation: 116-117}
  - {last: 019-25a.1, translation: 118-119}
- first: 019-25a.2
  last: 019-26a.1
  opening: 魚在于沼
  lines:
  - {last: 019-25a.3, translation: 124-125}
  - {last: 019-25a.5, translation: 126-127}
  - {last: 019-26a.1, translation: 128-129}
- first: 019-26a.2
  last: 019-27a.1
  opening: 彼有旨酒
  lines:
  - {last: 019-26a.3, translation: 134-135}
  - {last: 019-26a.5, translation: 136-137}
  - {last: 019-27a.1, translation: 138-139}
- first: 019-27a.2
  last: 019-28a.1
  opening: 佌佌彼有
  lines:
  - {last: 019-27a.3, translation: 144-145}
  - {last: 019-27a.5, translation: 146-147}
  - {last: 019-28a.1, translation: 148-149}
