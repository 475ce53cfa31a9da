section: shijing-xiao-ya-fu-tian
title:
  zh: 桑扈
translationSource: corpus/shijing/shijing220.txt
corrections:
- {segment: 021-32a.4, old: 難？, new: 難，, reason: Verse punctuation.}
- {segment: 021-33a.4, old: 敖？, new: 敖，, reason: Verse punctuation.}
paragraphs:
- first: 021-30a.2
  last: 021-30a.5
  opening: 交交桑扈
  lines:
  - {last: 021-30a.3, translation: 7-8}
  - {last: 021-30a.5, translation: 9-10}
- first: 021-31a.2
  last: 021-31a.5
  opening: 交交桑扈
  lines:
  - {last: 021-31a.3, translation: 14-15}
  - {last: 021-31a.5, translation: 16-17}
- first: 021-32a.2
  last: 021-33a.1
  opening: 之屏之翰
  lines:
  - {last: 021-32a.3, translation: 21-22}
  - {last: 021-33a.1, translation: 23-24}
- first: 021-33a.2
  last: 021-34a.1
  opening: 兕觥其觩
  lines:
  - {last: 021-33a.3, translation: 28-29}
  - {last: 021-34a.1, translation: 30-31}
