section: shijing-da-ya-sheng-min
title:
  zh: 民勞
translationSource: corpus/shijing/shijing258.txt
corrections:
- {segment: 024-75a.9, old: 明？, new: 明。, reason: Verse punctuation.}
- {segment: 024-76a.3, old: 休，, new: 休。, reason: Verse punctuation.}
- {segment: 024-79a.7, old: 綣，, new: 綣。, reason: Verse punctuation.}
- {segment: 024-79a.10, old: 女。, new: 女，, reason: Verse punctuation.}
paragraphs:
- first: 024-75a.2
  last: 024-76a.1
  opening: 民亦勞止
  lines:
  - {last: 024-75a.3, translation: 8-9}
  - {last: 024-75a.5, translation: 10-11}
  - {last: 024-75a.7, translation: 12-13}
  - {last: 024-75a.9, translation: 14-15}
  - {last: 024-76a.1, translation: 16-17}
- first: 024-76a.2
  last: 024-77a.1
  opening: 民亦勞止
  lines:
  - {last: 024-76a.3, translation: 22-23}
  - {last: 024-76a.5, translation: 24-25}
  - {last: 024-76a.7, translation: 26-27}
  - {last: 024-76a.9, translation: 28-29}
  - {last: 024-77a.1, translation: 30-31}
- first: 024-77a.2
  last: 024-78a.1
  opening: 民亦勞止
  lines:
  - {last: 024-77a.3, translation: 36-37}
  - {last: 024-77a.5, translation: 38-39}
  - {last: 024-77a.7, translation: 40-41}
  - {last: 024-77a.9, translation: 42-43}
  - {last: 024-78a.1, translation: 44-45}
- first: 024-78a.2
  last: 024-79a.1
  opening: 民亦勞止
  lines:
  - {last: 024-78a.3, translation: 50-51}
  - {last: 024-78a.5, translation: 52-53}
  - {last: 024-78a.7, translation: 54-55}
  - {last: 024-78a.9, translation: 56-57}
  - {last: 024-79a.1, translation: 58-59}
- first: 024-79a.2
  last: 024-79a.11
  opening: 民亦勞止
  lines:
  - {last: 024-79a.3, translation: 64-65}
  - {last: 024-79a.5, translation: 66-67}
  - {last: 024-79a.7, translation: 68-69}
  - {last: 024-79a.9, translation: 70-71}
  - {last: 024-79a.11, translation: 72-73}
