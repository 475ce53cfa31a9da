section: shijing-zhou-nan
title:
  zh: 葛覃
translationSource: corpus/shijing/shijing003.txt
paragraphs:
- first: 001-9a.2
  last: 001-9a.7
  opening: 葛之覃兮
  lines:
  - {last: 001-9a.4, translation: 8-10}
  - {last: 001-9a.7, translation: 11-13}
- first: 001-10a.2
  last: 001-10a.7
  opening: 葛之覃兮
  lines:
  - {last: 001-10a.4, translation: 17-19}
  - {last: 001-10a.7, translation: 20-22}
- first: 001-11a.2
  last: 001-12a.1
  opening: 言告師氏
  lines:
  - {last: 001-11a.3, translation: 26-27}
  - {last: 001-11a.5, translation: 28-29}
  - {last: 001-12a.1, translation: 30-31}
