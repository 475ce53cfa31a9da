section: shijing-qin-feng
title:
  zh: 蒹葭
translationSource: corpus/shijing/shijing130.txt
corrections:
- {segment: 011-21a.7, old: 逆, new: 道, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
- first: 011-21a.2
  last: 011-21a.9
  opening: 蒹葭蒼蒼
  lines:
  - {last: 011-21a.3, translation: 7-8}
  - {last: 011-21a.5, translation: 9-10}
  - {last: 011-21a.7, translation: 11-12}
  - {last: 011-21a.9, translation: 13-14}
- first: 011-22a.2
  last: 011-22a.9
  opening: 蒹葭萋萋
  lines:
  - {last: 011-22a.3, translation: 18-19}
  - {last: 011-22a.5, translation: 20-21}
  - {last: 011-22a.7, translation: 22-23}
  - {last: 011-22a.9, translation: 24-25}
- first: 011-23a.2
  last: 011-23a.9
  opening: 蒹葭采采
  lines:
  - {last: 011-23a.3, translation: 29-30}
  - {last: 011-23a.5, translation: 31-32}
  - {last: 011-23a.7, translation: 33-34}
  - {last: 011-23a.9, translation: 35-36}
