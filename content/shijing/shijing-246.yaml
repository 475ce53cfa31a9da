section: shijing-da-ya-sheng-min
title:
  zh: 行葦
translationSource: corpus/shijing/shijing251.txt
corrections:
- {segment: 024-15a.7, old: 炙，, new: 炙。, reason: Verse punctuation.}
- {segment: 024-15a.8, old: 臄。, new: 臄，, reason: Verse punctuation.}
paragraphs:
- first: 024-14a.2
  last: 024-14a.9
  opening: 敦彼行葦
  lines:
  - {last: 024-14a.3, translation: 8-9}
  - {last: 024-14a.5, translation: 10-11}
  - {last: 024-14a.7, translation: 12-13}
  - {last: 024-14a.9, translation: 14-15}
- first: 024-15a.2
  last: 024-15a.9
  opening: 肆筵設席
  lines:
  - {last: 024-15a.3, translation: 20-21}
  - {last: 024-15a.5, translation: 22-23}
  - {last: 024-15a.7, translation: 24-25}
  - {last: 024-15a.9, translation: 26-27}
- first: 024-16a.2
  last: 024-16a.9
  opening: 敦弓既堅
  lines:
  - {last: 024-16a.3, translation: 32-33}
  - {last: 024-16a.5, translation: 34-35}
  - {last: 024-16a.7, translation: 36-37}
  - {last: 024-16a.9, translation: 38-39}
- first: 024-17a.2
  last: 024-18a.1
  opening: 曾孫維主
  lines:
  - {last: 024-17a.3, translation: 44-45}
  - {last: 024-17a.5, translation: 46-47}
  - {last: 024-17a.7, translation: 48-49}
  - {last: 024-18a.1, translation: 50-51}
