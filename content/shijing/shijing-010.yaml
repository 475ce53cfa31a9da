section: shijing-zhou-nan
title:
  zh: 汝墳
translationSource: corpus/shijing/shijing011.txt
corrections:
- {segment: 001-60a.1, old: 棄？, new: 棄。, reason: Verse punctuation.}
paragraphs:
- first: 001-58a.1
  last: 001-59a.1
  opening: 遵彼汝墳
  lines:
  - {last: 001-58a.2, translation: 7-8}
  - {last: 001-59a.1, translation: 9-10}
- first: 001-59a.2
  last: 001-60a.1
  opening: 遵彼汝墳
  lines:
  - {last: 001-59a.3, translation: 14-15}
  - {last: 001-60a.1, translation: 16-17}
- first: 001-60a.2
  last: 001-61a.1
  opening: 魴魚赬尾
  lines:
  - {last: 001-60a.3, translation: 21-22}
  - {last: 001-61a.1, translation: 23-24}
