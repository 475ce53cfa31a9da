section: shijing-xiao-ya-gu-feng
title:
  zh: 四月
translationSource: corpus/shijing/shijing209.txt
corrections:
- {segment: 020-27a.3, old: 暑，, new: 暑。, reason: Verse punctuation.}
- {segment: 020-28a.1, old: 予。, new: 予？, reason: Verse punctuation.}
- {segment: 020-28a.4, old: 矣。, new: 矣，, reason: Verse punctuation.}
paragraphs:
- first: 020-27a.2
  last: 020-28a.1
  opening: 四月維夏
  lines:
  - {last: 020-27a.3, translation: 7-8}
  - {last: 020-28a.1, translation: 9-10}
- first: 020-28a.2
  last: 020-29a.1
  opening: 秋日淒淒
  lines:
  - {last: 020-28a.3, translation: 14-15}
  - {last: 020-29a.1, translation: 16-17}
- first: 020-29a.2
  last: 020-30a.1
  opening: 冬日烈烈
  lines:
  - {last: 020-29a.3, translation: 21-22}
  - {last: 020-30a.1, translation: 23-24}
- first: 020-30a.2
  last: 020-31a.1
  opening: 山有嘉卉
  lines:
  - {last: 020-30a.3, translation: 28-29}
  - {last: 020-31a.1, translation: 30-31}
- first: 020-31a.2
  last: 020-32a.1
  opening: 相彼泉水
  lines:
  - {last: 020-31a.3, translation: 35-36}
  - {last: 020-32a.1, translation: 37-38}
- first: 020-32a.2
  last: 020-33a.1
  opening: 滔滔江漢
  lines:
  - {last: 020-32a.3, translation: 42-43}
  - {last: 020-33a.1, translation: 44-45}
- first: 020-33a.2
  last: 020-34a.1
  opening: 匪鶉匪鳶
  lines:
  - {last: 020-33a.3, translation: 49-50}
  - {last: 020-34a.1, translation: 51-52}
- first: 020-34a.2
  last: 020-35a.1
  opening: 山有蕨薇
  lines:
  - {last: 020-34a.3, translation: 56-57}
  - {last: 020-35a.1, translation: 58-59}
