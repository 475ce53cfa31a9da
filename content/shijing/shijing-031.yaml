section: shijing-bei-feng
title:
  zh: 擊鼓
translationSource: corpus/shijing/shijing032.txt
corrections:
- {segment: 003-39a.2, old: 鏜。, new: 鏜，, reason: Verse punctuation.}
- {segment: 003-41a.4, old: 之？, new: 之，, reason: Verse punctuation.}
paragraphs:
- first: 003-39a.2
  last: 003-40a.1
  opening: 擊鼓其鏜
  lines:
  - {last: 003-39a.3, translation: 7-8}
  - {last: 003-40a.1, translation: 9-10}
- first: 003-40a.2
  last: 003-41a.1
  opening: 從孫子仲
  lines:
  - {last: 003-40a.3, translation: 14-15}
  - {last: 003-41a.1, translation: 16-17}
- first: 003-41a.2
  last: 003-41a.5
  opening: 爰居爰處
  lines:
  - {last: 003-41a.3, translation: 21-22}
  - {last: 003-41a.5, translation: 23-24}
- first: 003-42a.2
  last: 003-43a.1
  opening: 死生契闊
  lines:
  - {last: 003-42a.3, translation: 28-29}
  - {last: 003-43a.1, translation: 30-31}
- first: 003-43a.2
  last: 003-44a.1
  opening: 于嗟闊兮
  lines:
  - {last: 003-43a.3, translation: 35-36}
  - {last: 003-44a.1, translation: 37-38}
