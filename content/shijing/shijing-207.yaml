section: shijing-xiao-ya-gu-feng
title:
  zh: 小明
translationSource: corpus/shijing/shijing212.txt
corrections:
- {segment: 020-53a.12, old: 歸，, new: 歸？, reason: Verse punctuation.}
- {segment: 020-56a.2, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 020-57a.2, old: 子。, new: 子，, reason: Verse punctuation.}
paragraphs:
- first: 020-53a.2
  last: 020-54a.1
  opening: 明明上天
  lines:
  - {last: 020-53a.3, translation: 8-9}
  - {last: 020-53a.5, translation: 10-11}
  - {last: 020-53a.7, translation: 12-13}
  - {last: 020-53a.9, translation: 14-15}
  - {last: 020-53a.11, translation: 16-17}
  - {last: 020-54a.1, translation: 18-19}
- first: 020-54a.2
  last: 020-55a.1
  opening: 昔我往矣
  lines:
  - {last: 020-54a.3, translation: 24-25}
  - {last: 020-54a.5, translation: 26-27}
  - {last: 020-54a.7, translation: 28-29}
  - {last: 020-54a.9, translation: 30-31}
  - {last: 020-54a.11, translation: 32-33}
  - {last: 020-55a.1, translation: 34-35}
- first: 020-55a.2
  last: 020-56a.1
  opening: 昔我往矣
  lines:
  - {last: 020-55a.3, translation: 40-41}
  - {last: 020-55a.5, translation: 42-43}
  - {last: 020-55a.7, translation: 44-45}
  - {last: 020-55a.9, translation: 46-47}
  - {last: 020-55a.11, translation: 48-49}
  - {last: 020-56a.1, translation: 50-51}
- first: 020-56a.2
  last: 020-57a.1
  opening: 嗟爾君子
  lines:
  - {last: 020-56a.3, translation: 55-56}
  - {last: 020-56a.5, translation: 57-58}
  - {last: 020-57a.1, translation: 59-60}
- first: 020-57a.2
  last: 020-58a.1
  opening: 嗟爾君子
  lines:
  - {last: 020-57a.3, translation: 64-65}
  - {last: 020-57a.5, translation: 66-67}
  - {last: 020-58a.1, translation: 68-69}
