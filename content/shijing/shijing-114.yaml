section: shijing-tang-feng
title:
  zh: 蟋蟀
translationSource: corpus/shijing/shijing115.txt
paragraphs:
- first: 010-3a.2
  last: 010-4a.1
  opening: 蟋蟀在堂
  lines:
  - {last: 010-3a.3, translation: 7-8}
  - {last: 010-3a.5, translation: 9-10}
  - {last: 010-3a.7, translation: 11-12}
  - {last: 010-4a.1, translation: 13-14}
- first: 010-4a.2
  last: 010-5a.1
  opening: 蟋蟀在堂
  lines:
  - {last: 010-4a.3, translation: 18-19}
  - {last: 010-4a.5, translation: 20-21}
  - {last: 010-4a.7, translation: 22-23}
  - {last: 010-5a.1, translation: 24-25}
- first: 010-5a.2
  last: 010-6a.1
  opening: 蟋蟀在堂
  lines:
  - {last: 010-5a.3, translation: 29-30}
  - {last: 010-5a.5, translation: 31-32}
  - {last: 010-5a.7, translation: 33-34}
  - {last: 010-6a.1, translation: 35-36}
