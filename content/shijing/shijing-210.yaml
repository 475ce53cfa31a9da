section: shijing-xiao-ya-gu-feng
title:
  zh: 信南山
translationSource: corpus/shijing/shijing215.txt
corrections:
- {segment: 020-78a.5, old: 渥，, new: 渥。, reason: Verse punctuation.}
- {segment: 020-81a.4, old: 考：, new: 考。, reason: Verse punctuation.}
- {segment: 020-82a.5, old: 皇：, new: 皇，, reason: Verse punctuation.}
paragraphs:
- first: 020-77a.2
  last: 020-77a.7
  opening: 信彼南山
  lines:
  - {last: 020-77a.3, translation: 7-8}
  - {last: 020-77a.5, translation: 9-10}
  - {last: 020-77a.7, translation: 11-12}
- first: 020-78a.2
  last: 020-78a.7
  opening: 上天同雲
  lines:
  - {last: 020-78a.3, translation: 16-17}
  - {last: 020-78a.5, translation: 18-19}
  - {last: 020-78a.7, translation: 20-21}
- first: 020-79a.2
  last: 020-80a.1
  opening: 疆埸翼翼
  lines:
  - {last: 020-79a.3, translation: 25-26}
  - {last: 020-79a.5, translation: 27-28}
  - {last: 020-80a.1, translation: 29-30}
- first: 020-80a.2
  last: 020-81a.1
  opening: 中田有廬
  lines:
  - {last: 020-80a.3, translation: 34-35}
  - {last: 020-80a.5, translation: 36-37}
  - {last: 020-81a.1, translation: 38-39}
- first: 020-81a.2
  last: 020-81a.7
  opening: 祭以清酒
  lines:
  - {last: 020-81a.4, translation: 43-45}
  - {last: 020-81a.7, translation: 46-48}
- first: 020-82a.2
  last: 020-83a.1
  opening: 是烝是享
  lines:
  - {last: 020-82a.4, translation: 52-54}
  - {last: 020-83a.1, translation: 55-57}
