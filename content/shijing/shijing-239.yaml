section: shijing-da-ya-wen-wang
title:
  zh: 旱麓
translationSource: corpus/shijing/shijing244.txt
paragraphs:
- first: 023-44a.2
  last: 023-44a.5
  opening: 瞻彼旱麓
  lines:
  - {last: 023-44a.3, translation: 7-8}
  - {last: 023-44a.5, translation: 9-10}
- first: 023-45a.2
  last: 023-45a.5
  opening: 瑟彼玉瓚
  lines:
  - {last: 023-45a.3, translation: 14-15}
  - {last: 023-45a.5, translation: 16-17}
- first: 023-46a.2
  last: 023-46a.5
  opening: 鳶飛戾天
  lines:
  - {last: 023-46a.3, translation: 21-22}
  - {last: 023-46a.5, translation: 23-24}
- first: 023-47a.2
  last: 023-47a.5
  opening: 清酒既載
  lines:
  - {last: 023-47a.3, translation: 28-29}
  - {last: 023-47a.5, translation: 30-31}
- first: 023-48a.2
  last: 023-49a.1
  opening: 瑟彼柞棫
  lines:
  - {last: 023-48a.3, translation: 35-36}
  - {last: 023-49a.1, translation: 37-38}
- first: 023-49a.2
  last: 023-50a.1
  opening: 莫莫葛藟
  lines:
  - {last: 023-49a.3, translation: 42-43}
  - {last: 023-50a.1, translation: 44-45}
