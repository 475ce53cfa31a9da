section: shijing-yong-feng
title:
  zh: 蝃蝀
translationSource: corpus/shijing/shijing052.txt
corrections:
- {segment: 004-38a.3, old: 雨？, new: 雨。, reason: Verse punctuation.}
- {segment: 004-39a.2, old: 也。, new: 也，, reason: Verse punctuation.}
- {segment: 004-39a.4, old: 也。, new: 也，, reason: Verse punctuation.}
paragraphs:
- first: 004-37a.2
  last: 004-37a.5
  opening: 蝃蝀在東
  lines:
  - {last: 004-37a.3, translation: 7-8}
  - {last: 004-37a.5, translation: 9-10}
- first: 004-38a.2
  last: 004-38a.5
  opening: 朝隮于西
  lines:
  - {last: 004-38a.3, translation: 14-15}
  - {last: 004-38a.5, translation: 16-17}
- first: 004-39a.2
  last: 004-40a.1
  opening: 乃如之人
  lines:
  - {last: 004-39a.3, translation: 21-22}
  - {last: 004-40a.1, translation: 23-24}
