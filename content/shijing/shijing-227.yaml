section: shijing-xiao-ya-yu-zao
title:
  zh: 黍苗
translationSource: corpus/shijing/shijing232.txt
corrections:
- {segment: 022-51a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
- first: 022-49a.2
  last: 022-49a.5
  opening: 芃芃黍苗
  lines:
  - {last: 022-49a.3, translation: 7-8}
  - {last: 022-49a.5, translation: 9-10}
- first: 022-50a.2
  last: 022-51a.1
  opening: 我任我輦
  lines:
  - {last: 022-50a.3, translation: 14-15}
  - {last: 022-51a.1, translation: 16-17}
- first: 022-51a.2
  last: 022-52a.1
  opening: 我徒我御
  lines:
  - {last: 022-51a.3, translation: 21-22}
  - {last: 022-52a.1, translation: 23-24}
- first: 022-52a.2
  last: 022-52a.5
  opening: 肅肅謝功
  lines:
  - {last: 022-52a.3, translation: 28-29}
  - {last: 022-52a.5, translation: 30-31}
- first: 022-53a.2
  last: 022-54a.1
  opening: 原隰既平
  lines:
  - {last: 022-53a.3, translation: 35-36}
  - {last: 022-54a.1, translation: 37-38}
