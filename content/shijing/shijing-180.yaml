section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 吉日
translationSource: corpus/shijing/shijing185.txt
translationCorrections:
- {line: 36, old: transifixed, new: transfixed, reason: Misspelling.}
paragraphs:
- first: 017-74a.1
  last: 017-74a.6
  opening: 吉日維戊
  lines:
  - {last: 017-74a.2, translation: 7-8}
  - {last: 017-74a.4, translation: 9-10}
  - {last: 017-74a.6, translation: 11-12}
- first: 017-75a.2
  last: 017-75a.7
  opening: 吉日庚午
  lines:
  - {last: 017-75a.3, translation: 16-17}
  - {last: 017-75a.5, translation: 18-19}
  - {last: 017-75a.7, translation: 20-21}
- first: 017-76a.2
  last: 017-77a.1
  opening: 瞻彼中原
  lines:
  - {last: 017-76a.3, translation: 25-26}
  - {last: 017-76a.5, translation: 27-28}
  - {last: 017-77a.1, translation: 29-30}
- first: 017-77a.2
  last: 017-78a.1
  opening: 既張我弓
  lines:
  - {last: 017-77a.3, translation: 34-35}
  - {last: 017-77a.5, translation: 36-37}
  - {last: 017-78a.1, translation: 38-39}
