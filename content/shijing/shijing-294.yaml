section: shijing-zhou-song
title:
  zh: 桓
translationSource: corpus/shijing/shijing299.txt
corrections:
- {segment: 028-35a.5, old: 王。, new: 王，, reason: Verse punctuation.}
- {segment: 028-35a.7, old: 方；, new: 方，, reason: Verse punctuation.}
paragraphs:
- first: 028-35a.2
  last: 028-36a.1
  opening: 綏萬邦婁
  lines:
  - {last: 028-35a.4, translation: 9-11}
  - {last: 028-35a.8, translation: 12-15}
  - {last: 028-36a.1, translation: 16-17}
