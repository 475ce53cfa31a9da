section: shijing-xiao-ya-fu-tian
title:
  zh: 車舝
translationSource: corpus/shijing/shijing223.txt
paragraphs:
- first: 021-50a.2
  last: 021-50a.7
  opening: 間關車之
  lines:
  - {last: 021-50a.3, translation: 7-8}
  - {last: 021-50a.5, translation: 9-10}
  - {last: 021-50a.7, translation: 11-12}
- first: 021-51a.2
  last: 021-52a.1
  opening: 依彼平林
  lines:
  - {last: 021-51a.3, translation: 16-17}
  - {last: 021-51a.5, translation: 18-19}
  - {last: 021-52a.1, translation: 20-21}
- first: 021-52a.2
  last: 021-53a.1
  opening: 雖無旨酒
  lines:
  - {last: 021-52a.3, translation: 25-26}
  - {last: 021-52a.5, translation: 27-28}
  - {last: 021-53a.1, translation: 29-30}
- first: 021-53a.2
  last: 021-54a.1
  opening: 陟彼高岡
  lines:
  - {last: 021-53a.3, translation: 34-35}
  - {last: 021-53a.5, translation: 36-37}
  - {last: 021-54a.1, translation: 38-39}
- first: 021-54a.2
  last: 021-55a.1
  opening: 高山仰止
  lines:
  - {last: 021-54a.3, translation: 43-44}
  - {last: 021-54a.5, translation: 45-46}
  - {last: 021-55a.1, translation: 47-48}
