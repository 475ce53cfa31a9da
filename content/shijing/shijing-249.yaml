section: shijing-da-ya-sheng-min
title:
  zh: 假樂
translationSource: corpus/shijing/shijing254.txt
paragraphs:
- first: 024-40a.2
  last: 024-41a.1
  opening: 假樂君子
  lines:
  - {last: 024-40a.3, translation: 7-8}
  - {last: 024-40a.5, translation: 9-10}
  - {last: 024-41a.1, translation: 11-12}
- first: 024-41a.2
  last: 024-42a.1
  opening: 干祿百福
  lines:
  - {last: 024-41a.3, translation: 16-17}
  - {last: 024-41a.5, translation: 18-19}
  - {last: 024-42a.1, translation: 20-21}
- first: 024-42a.2
  last: 024-42a.7
  opening: 威儀抑抑
  lines:
  - {last: 024-42a.3, translation: 25-26}
  - {last: 024-42a.5, translation: 27-28}
  - {last: 024-42a.7, translation: 29-30}
- first: 024-43a.2
  last: 024-44a.1
  opening: 之綱之紀
  lines:
  - {last: 024-43a.3, translation: 34-35}
  - {last: 024-43a.5, translation: 36-37}
  - {last: 024-44a.1, translation: 38-39}
