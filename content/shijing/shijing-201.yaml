section: shijing-xiao-ya-gu-feng
title:
  zh: 谷風
translationSource: corpus/shijing/shijing206.txt
paragraphs:
- first: 020-3a.2
  last: 020-4a.1
  opening: 習習谷風
  lines:
  - {last: 020-3a.3, translation: 9-10}
  - {last: 020-3a.5, translation: 11-12}
  - {last: 020-4a.1, translation: 13-14}
- first: 020-4a.2
  last: 020-5a.1
  opening: 習習谷風
  lines:
  - {last: 020-4a.3, translation: 20-21}
  - {last: 020-4a.5, translation: 22-23}
  - {last: 020-5a.1, translation: 24-25}
- first: 020-5a.2
  last: 020-6a.1
  opening: 習習谷風
  lines:
  - {last: 020-5a.3, translation: 31-32}
  - {last: 020-5a.5, translation: 33-34}
  - {last: 020-6a.1, translation: 35-36}
