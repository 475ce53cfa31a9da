section: shijing-bin-feng
title:
  zh: 九罭
translationSource: corpus/shijing/shijing160.txt
corrections:
- {segment: 015-42a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 015-42a.3, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
- first: 015-39a.2
  last: 015-39a.5
  opening: 九罭之魚
  lines:
  - {last: 015-39a.3, translation: 7-8}
  - {last: 015-39a.5, translation: 9-10}
- first: 015-40a.2
  last: 015-41a.1
  opening: 鴻飛遵渚
  lines:
  - {last: 015-40a.3, translation: 14-15}
  - {last: 015-41a.1, translation: '16'}
- first: 015-41a.2
  last: 015-42a.1
  opening: 鴻飛遵陸
  lines:
  - {last: 015-41a.3, translation: 20-21}
  - {last: 015-42a.1, translation: '22'}
- first: 015-42a.2
  last: 015-43a.1
  opening: 是以有袞
  lines:
  - {last: 015-43a.1, translation: {supplied: That is why we have him here in his dragon robe. Do not take our duke home with you; do not make our hearts sad.}}
