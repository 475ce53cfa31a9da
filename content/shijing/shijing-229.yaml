section: shijing-xiao-ya-yu-zao
title:
  zh: 白華
translationSource: corpus/shijing/shijing234.txt
corrections:
- {segment: 022-65a.4, old: 難？, new: 難，, reason: Verse punctuation.}
- {segment: 022-69a.1, old: 邁？, new: 邁。, reason: Verse punctuation.}
paragraphs:
- first: 022-64a.2
  last: 022-64a.5
  opening: 白華菅兮
  lines:
  - {last: 022-64a.3, translation: 8-9}
  - {last: 022-64a.5, translation: 10-11}
- first: 022-65a.2
  last: 022-66a.1
  opening: 英英白雲
  lines:
  - {last: 022-65a.3, translation: 15-16}
  - {last: 022-66a.1, translation: 17-18}
- first: 022-66a.2
  last: 022-67a.1
  opening: 滮池北流
  lines:
  - {last: 022-66a.3, translation: 22-23}
  - {last: 022-67a.1, translation: 24-25}
- first: 022-67a.2
  last: 022-68a.1
  opening: 樵彼桑薪
  lines:
  - {last: 022-67a.3, translation: 29-30}
  - {last: 022-68a.1, translation: 31-32}
- first: 022-68a.2
  last: 022-69a.1
  opening: 鼓鐘于宮
  lines:
  - {last: 022-68a.3, translation: 36-37}
  - {last: 022-69a.1, translation: 38-39}
- first: 022-69a.2
  last: 022-70a.1
  opening: 有鶖在梁
  lines:
  - {last: 022-69a.3, translation: 43-44}
  - {last: 022-70a.1, translation: 45-46}
- first: 022-70a.2
  last: 022-70a.5
  opening: 鴛鴦在梁
  lines:
  - {last: 022-70a.3, translation: 50-51}
  - {last: 022-70a.5, translation: 52-53}
- first: 022-71a.2
  last: 022-72a.1
  opening: 有扁斯石
  lines:
  - {last: 022-71a.3, translation: 57-58}
  - {last: 022-72a.1, translation: 59-60}
