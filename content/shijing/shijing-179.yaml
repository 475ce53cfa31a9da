section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 車攻
translationSource: corpus/shijing/shijing184.txt
corrections:
- {segment: 017-67a.3, old: 調，, new: 調。, reason: Verse punctuation.}
- {segment: 017-70a.1, old: 盈？, new: 盈。, reason: Verse punctuation.}
- {segment: 017-70a.4, old: 子。, new: 子，, reason: Verse punctuation.}
retained:
- {segment: 017-65a.3, text: 囂囂, reason: 嚻 in the witnesses is a graphic variant of the standard form.}
paragraphs:
- first: 017-63a.2
  last: 017-63a.5
  opening: 我車既攻
  lines:
  - {last: 017-63a.3, translation: 7-8}
  - {last: 017-63a.5, translation: 9-10}
- first: 017-64a.2
  last: 017-64a.5
  opening: 田車既好
  lines:
  - {last: 017-64a.3, translation: 14-15}
  - {last: 017-64a.5, translation: 16-17}
- first: 017-65a.2
  last: 017-65a.5
  opening: 之子于苗
  lines:
  - {last: 017-65a.3, translation: 21-22}
  - {last: 017-65a.5, translation: 23-24}
- first: 017-66a.2
  last: 017-66a.5
  opening: 駕彼四牡
  lines:
  - {last: 017-66a.3, translation: 28-29}
  - {last: 017-66a.5, translation: 30-31}
- first: 017-67a.2
  last: 017-67a.5
  opening: 決拾既佽
  lines:
  - {last: 017-67a.3, translation: 35-36}
  - {last: 017-67a.5, translation: 37-38}
- first: 017-68a.2
  last: 017-68a.5
  opening: 四黃既駕
  lines:
  - {last: 017-68a.3, translation: 42-43}
  - {last: 017-68a.5, translation: 44-45}
- first: 017-69a.2
  last: 017-70a.1
  opening: 蕭蕭馬鳴
  lines:
  - {last: 017-69a.3, translation: 49-50}
  - {last: 017-70a.1, translation: 51-52}
- first: 017-70a.2
  last: 017-70a.5
  opening: 之子于征
  lines:
  - {last: 017-70a.3, translation: 56-57}
  - {last: 017-70a.5, translation: 58-59}
