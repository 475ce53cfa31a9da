section: shijing-xiao-ya-lu-ming
title:
  zh: 出車
translationSource: corpus/shijing/shijing169.txt
corrections:
- {segment: 016-63a.5, old: 矣，, new: 矣。, reason: Verse punctuation.}
- {segment: 016-67a.5, old: 忡；, new: 忡。, reason: Verse punctuation.}
paragraphs:
- first: 016-63a.2
  last: 016-64a.1
  opening: 我出我車
  lines:
  - {last: 016-63a.3, translation: 8-9}
  - {last: 016-63a.5, translation: 10-11}
  - {last: 016-63a.7, translation: 12-13}
  - {last: 016-64a.1, translation: 14-15}
- first: 016-64a.2
  last: 016-65a.1
  opening: 我出我車
  lines:
  - {last: 016-64a.3, translation: 20-21}
  - {last: 016-64a.5, translation: 22-23}
  - {last: 016-64a.7, translation: 24-25}
  - {last: 016-65a.1, translation: 26-27}
- first: 016-65a.2
  last: 016-66a.1
  opening: 王命南仲
  lines:
  - {last: 016-65a.3, translation: 32-33}
  - {last: 016-65a.5, translation: 34-35}
  - {last: 016-65a.6.1, translation: 36-37}
  - {last: 016-66a.1, translation: 38-39}
- first: 016-66a.2
  last: 016-67a.1
  opening: 昔我往矣
  lines:
  - {last: 016-66a.3, translation: 44-45}
  - {last: 016-66a.5, translation: 46-47}
  - {last: 016-66a.7, translation: 48-49}
  - {last: 016-67a.1, translation: 50-51}
- first: 016-67a.2
  last: 016-68a.1
  opening: 喓喓草蟲
  lines:
  - {last: 016-67a.3, translation: 56-57}
  - {last: 016-67a.5, translation: 58-59}
  - {last: 016-67a.7, translation: 60-61}
  - {last: 016-68a.1, translation: 62-63}
- first: 016-68a.2
  last: 016-69a.1
  opening: 春日遲遲
  lines:
  - {last: 016-68a.3, translation: 68-69}
  - {last: 016-68a.5, translation: 70-71}
  - {last: 016-68a.7, translation: 72-73}
  - {last: 016-69a.1, translation: 74-75}
