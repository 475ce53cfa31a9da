section: shijing-xiao-ya-gu-feng
title:
  zh: 蓼莪
translationSource: corpus/shijing/shijing207.txt
corrections:
- {segment: 020-9a.2, old: 莪？, new: 莪，, reason: Verse punctuation.}
- {segment: 020-9a.4, old: 母。, new: 母，, reason: Verse punctuation.}
- {segment: 020-10a.2, old: 莪？, new: 莪，, reason: Verse punctuation.}
- {segment: 020-10a.4, old: 母。, new: 母，, reason: Verse punctuation.}
- {segment: 020-12a.3, old: 我，, new: 我。, reason: Verse punctuation.}
- {segment: 020-12a.5, old: 我，, new: 我。, reason: Verse punctuation.}
paragraphs:
- first: 020-9a.2
  last: 020-9a.5
  opening: 蓼蓼者莪
  lines:
  - {last: 020-9a.3, translation: 8-9}
  - {last: 020-9a.5, translation: 10-11}
- first: 020-10a.2
  last: 020-10a.5
  opening: 蓼蓼者莪
  lines:
  - {last: 020-10a.3, translation: 16-17}
  - {last: 020-10a.5, translation: 18-19}
- first: 020-11a.2
  last: 020-12a.1
  opening: 缾之罄矣
  lines:
  - {last: 020-11a.3, translation: 26-27}
  - {last: 020-11a.5, translation: 28-29}
  - {last: 020-11a.7, translation: 30-31}
  - {last: 020-12a.1, translation: 32-33}
- first: 020-12a.2
  last: 020-13a.1
  opening: 父兮生我
  lines:
  - {last: 020-12a.3, translation: 38-39}
  - {last: 020-12a.5, translation: 40-41}
  - {last: 020-12a.7, translation: 42-43}
  - {last: 020-13a.1, translation: 44-45}
- first: 020-13a.2
  last: 020-13a.5
  opening: 南山烈烈
  lines:
  - {last: 020-13a.3, translation: 50-51}
  - {last: 020-13a.5, translation: 52-53}
- first: 020-13a.6
  last: 020-14a.1
  opening: 南山律律
  lines:
  - {last: 020-13a.7, translation: 58-59}
  - {last: 020-14a.1, translation: 60-61}
