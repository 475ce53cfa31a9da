section: shijing-bei-feng
title:
  zh: 凱風
translationSource: corpus/shijing/shijing033.txt
paragraphs:
- first: 003-47a.2
  last: 003-48a.1
  opening: 凱風自南
  lines:
  - {last: 003-47a.3, translation: 7-8}
  - {last: 003-48a.1, translation: 9-10}
- first: 003-48a.2
  last: 003-49a.1
  opening: 凱風自南
  lines:
  - {last: 003-48a.3, translation: 14-15}
  - {last: 003-49a.1, translation: 16-17}
- first: 003-49a.2
  last: 003-50a.1
  opening: 爰有寒泉
  lines:
  - {last: 003-49a.3, translation: 21-22}
  - {last: 003-50a.1, translation: 23-24}
- first: 003-50a.2
  last: 003-51a.1
  opening: 睍睆黃鳥
  lines:
  - {last: 003-50a.3, translation: 28-29}
  - {last: 003-51a.1, translation: 30-31}
