section: shijing-xiao-ya-yu-zao
title:
  zh: 采綠
translationSource: corpus/shijing/shijing231.txt
corrections:
- {segment: 022-45a.4, old: 鱮？, new: 鱮，, reason: Verse punctuation.}
paragraphs:
- first: 022-42a.2
  last: 022-42a.5
  opening: 終朝采綠
  lines:
  - {last: 022-42a.3, translation: 7-8}
  - {last: 022-42a.5, translation: 9-10}
- first: 022-43a.2
  last: 022-43a.5
  opening: 終朝采藍
  lines:
  - {last: 022-43a.3, translation: 14-15}
  - {last: 022-43a.5, translation: 16-17}
- first: 022-44a.2
  last: 022-44a.5
  opening: 之子于狩
  lines:
  - {last: 022-44a.3, translation: 21-22}
  - {last: 022-44a.5, translation: 23-24}
- first: 022-45a.2
  last: 022-46a.1
  opening: 其釣維何
  lines:
  - {last: 022-45a.3, translation: 28-29}
  - {last: 022-46a.1, translation: 30-31}
