section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 小旻
translationSource: corpus/shijing/shijing200.txt
corrections:
- {segment: 019-52a.1, old: 威。, new: 威，, reason: Verse punctuation.}
- {segment: 019-55a.2, old: 猶。, new: 猶，, reason: Verse punctuation.}
retained:
- {segment: 019-52a.8, text: 邛, reason: 卭 in the witnesses is a graphic variant of the standard form.}
paragraphs:
- first: 019-52a.1
  last: 019-52a.8
  opening: 旻天疾威
  lines:
  - {last: 019-52a.2, translation: 8-9}
  - {last: 019-52a.4, translation: 10-11}
  - {last: 019-52a.6, translation: 12-13}
  - {last: 019-52a.8, translation: 14-15}
- first: 019-53a.2
  last: 019-54a.1
  opening: 潝潝訿訿
  lines:
  - {last: 019-53a.3, translation: 20-21}
  - {last: 019-53a.5, translation: 22-23}
  - {last: 019-53a.7, translation: 24-25}
  - {last: 019-54a.1, translation: 26-27}
- first: 019-54a.2
  last: 019-54a.9
  opening: 我龜既厭
  lines:
  - {last: 019-54a.3, translation: 32-33}
  - {last: 019-54a.5, translation: 34-35}
  - {last: 019-54a.7, translation: 36-37}
  - {last: 019-54a.9, translation: 38-39}
- first: 019-55a.2
  last: 019-56a.1
  opening: 哀哉為猶
  lines:
  - {last: 019-55a.4, translation: 44-46}
  - {last: 019-55a.6, translation: 47-48}
  - {last: 019-56a.1, translation: 49-50}
- first: 019-56a.2
  last: 019-57a.1
  opening: 國雖靡止
  lines:
  - {last: 019-56a.3, translation: 55-56}
  - {last: 019-56a.6, translation: 57-59}
  - {last: 019-57a.1, translation: 60-61}
- first: 019-57a.2
  last: 019-58a.1
  opening: 不敢暴虎
  lines:
  - {last: 019-57a.3, translation: 66-67}
  - {last: 019-57a.5, translation: 68-69}
  - {last: 019-58a.1, translation: 70-72}
