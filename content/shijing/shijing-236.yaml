section: shijing-da-ya-wen-wang
title:
  zh: 大明
translationSource: corpus/shijing/shijing241.txt
corrections:
- {segment: 023-14a.3, old: 商，, new: 商。, reason: Verse punctuation.}
- {segment: 023-15a.2, old: 王。, new: 王，, reason: Verse punctuation.}
- {segment: 023-16a.5, old: 合：, new: 合。, reason: Verse punctuation.}
- {segment: 023-18a.1, old: 光？, new: 光。, reason: Verse punctuation.}
- {segment: 023-19a.5, old: 興：, new: 興。, reason: Verse punctuation.}
- {segment: 023-20a.5, old: 父。, new: 父，, reason: Verse punctuation.}
paragraphs:
- first: 023-13a.2
  last: 023-13a.7
  opening: 明明在下
  lines:
  - {last: 023-13a.3, translation: 7-8}
  - {last: 023-13a.5, translation: 9-10}
  - {last: 023-13a.7, translation: 11-12}
- first: 023-14a.2
  last: 023-14a.9
  opening: 摯仲氏任
  lines:
  - {last: 023-14a.3, translation: 16-17}
  - {last: 023-14a.5, translation: 18-19}
  - {last: 023-14a.7, translation: 20-21}
  - {last: 023-14a.9, translation: 22-23}
- first: 023-15a.2
  last: 023-15a.7
  opening: 維此文王
  lines:
  - {last: 023-15a.3, translation: 27-28}
  - {last: 023-15a.5, translation: 29-30}
  - {last: 023-15a.7, translation: 31-32}
- first: 023-16a.2
  last: 023-16a.9
  opening: 天監在下
  lines:
  - {last: 023-16a.3, translation: 36-37}
  - {last: 023-16a.5, translation: 38-39}
  - {last: 023-16a.7, translation: 40-41}
  - {last: 023-16a.9, translation: 42-43}
- first: 023-17a.2
  last: 023-18a.1
  opening: 大邦有子
  lines:
  - {last: 023-17a.3, translation: 47-48}
  - {last: 023-17a.5, translation: 49-50}
  - {last: 023-18a.1, translation: 51-52}
- first: 023-18a.2
  last: 023-18a.9
  opening: 有命自天
  lines:
  - {last: 023-18a.4, translation: 56-58}
  - {last: 023-18a.7, translation: 59-61}
  - {last: 023-18a.9, translation: 62-63}
- first: 023-19a.2
  last: 023-20a.1
  opening: 殷商之旅
  lines:
  - {last: 023-19a.3, translation: 67-68}
  - {last: 023-19a.5, translation: 69-70}
  - {last: 023-20a.1, translation: 71-72}
- first: 023-20a.2
  last: 023-21a.1
  opening: 牧野洋洋
  lines:
  - {last: 023-20a.4, translation: 76-78}
  - {last: 023-20a.7, translation: 79-81}
  - {last: 023-21a.1, translation: 82-83}
