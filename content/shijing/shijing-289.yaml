section: shijing-zhou-song
title:
  zh: 小毖
translationSource: corpus/shijing/shijing294.txt
paragraphs:
- first: 028-15a.2
  last: 028-16a.1
  opening: 予其懲而
  lines:
  - {last: 028-15a.3, translation: '8'}
  - {last: 028-15a.5, translation: 9-10}
  - {last: 028-15a.7, translation: 11-12}
  - {last: 028-16a.1, translation: 13-14}
