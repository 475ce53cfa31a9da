section: shijing-xiao-ya-gu-feng
title:
  zh: 北山
translationSource: corpus/shijing/shijing210.txt
corrections:
- {segment: 020-40a.4, old: 老：, new: 老，, reason: Verse punctuation.}
- {segment: 020-40a.5, old: 將，, new: 將。, reason: Verse punctuation.}
paragraphs:
- first: 020-38a.2
  last: 020-39a.1
  opening: 陟彼北山
  lines:
  - {last: 020-38a.3, translation: 7-8}
  - {last: 020-38a.5, translation: 9-10}
  - {last: 020-39a.1, translation: 11-12}
- first: 020-39a.2
  last: 020-40a.1
  opening: 溥天之下
  lines:
  - {last: 020-39a.3, translation: 16-17}
  - {last: 020-39a.5, translation: 18-19}
  - {last: 020-40a.1, translation: 20-21}
- first: 020-40a.2
  last: 020-40a.7
  opening: 四牡彭彭
  lines:
  - {last: 020-40a.3, translation: 25-26}
  - {last: 020-40a.5, translation: 27-28}
  - {last: 020-40a.7, translation: 29-30}
- first: 020-41a.2
  last: 020-41a.5
  opening: 或燕燕居
  lines:
  - {last: 020-41a.3, translation: 34-35}
  - {last: 020-41a.5, translation: 36-37}
- first: 020-42a.2
  last: 020-42a.5
  opening: 或不知叫
  lines:
  - {last: 020-42a.3, translation: 41-42}
  - {last: 020-42a.5, translation: 43-44}
- first: 020-43a.2
  last: 020-43a.5
  opening: 或湛樂飲
  lines:
  - {last: 020-43a.3, translation: 48-49}
  - {last: 020-43a.5, translation: 50-51}
