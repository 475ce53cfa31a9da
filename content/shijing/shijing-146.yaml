section: shijing-kuai-feng
title:
  zh: 羔裘
translationSource: corpus/shijing/shijing147.txt
paragraphs:
- first: 013-3a.2
  last: 013-3a.5
  opening: 羔裘逍遙
  lines:
  - {last: 013-3a.3, translation: 6-7}
  - {last: 013-3a.5, translation: 8-9}
- first: 013-4a.2
  last: 013-5a.1
  opening: 羔裘翱翔
  lines:
  - {last: 013-4a.3, translation: 13-14}
  - {last: 013-5a.1, translation: 15-16}
- first: 013-5a.2
  last: 013-6a.1
  opening: 羔裘如膏
  lines:
  - {last: 013-5a.3, translation: 20-21}
  - {last: 013-6a.1, translation: 22-23}
