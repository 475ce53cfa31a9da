section: shijing-bei-feng
title:
  zh: 旄丘
translationSource: corpus/shijing/shijing038.txt
paragraphs:
- first: 003-82a.2
  last: 003-83a.1
  opening: 旄丘之葛
  lines:
  - {last: 003-82a.3, translation: 7-8}
  - {last: 003-83a.1, translation: 9-10}
- first: 003-83a.2
  last: 003-83a.5
  opening: 何其處也
  lines:
  - {last: 003-83a.3, translation: 14-15}
  - {last: 003-83a.5, translation: 16-17}
- first: 003-84a.2
  last: 003-84a.5
  opening: 狐裘蒙戎
  lines:
  - {last: 003-84a.3, translation: 21-22}
  - {last: 003-84a.5, translation: 23-24}
- first: 003-85a.2
  last: 003-86a.1
  opening: 瑣兮尾兮
  lines:
  - {last: 003-85a.3, translation: 28-29}
  - {last: 003-86a.1, translation: 30-31}
