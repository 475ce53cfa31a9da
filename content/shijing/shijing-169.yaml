section: shijing-xiao-ya-lu-ming
title:
  zh: 杕杜
translationSource: corpus/shijing/shijing170.txt
corrections:
- {segment: 016-73a.1, old: 止？, new: 止。, reason: Verse punctuation.}
- {segment: 016-75a.4, old: 至？, new: 至，, reason: Verse punctuation.}
paragraphs:
- first: 016-72a.2
  last: 016-73a.1
  opening: 有杕之杜
  lines:
  - {last: 016-72a.3, translation: 6-7}
  - {last: 016-72a.5, translation: 8-9}
  - {last: 016-73a.1, translation: 10-12}
- first: 016-73a.2
  last: 016-74a.1
  opening: 有杕之杜
  lines:
  - {last: 016-73a.3, translation: 16-17}
  - {last: 016-73a.5, translation: 18-19}
  - {last: 016-74a.1, translation: 20-22}
- first: 016-74a.2
  last: 016-75a.1
  opening: 陟彼北山
  lines:
  - {last: 016-74a.3, translation: 26-27}
  - {last: 016-74a.5, translation: 28-29}
  - {last: 016-75a.1, translation: 30-32}
- first: 016-75a.2
  last: 016-76a.1
  opening: 匪載匪來
  lines:
  - {last: 016-75a.3, translation: 36-37}
  - {last: 016-75a.5, translation: 38-39}
  - {last: 016-76a.1, translation: 40-42}
