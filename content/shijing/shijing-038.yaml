section: shijing-bei-feng
title:
  zh: 簡兮
translationSource: corpus/shijing/shijing039.txt
corrections:
- {segment: 003-89a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
- {segment: 003-89a.3, old: 將《萬舞》, new: 將萬舞, reason: Verse punctuation.}
- {segment: 003-90a.3, old: 庭《萬舞》, new: 庭萬舞, reason: Verse punctuation.}
translationCorrections:
- {line: 10, old: conspicious, new: conspicuous, reason: Misspelling.}
paragraphs:
- first: 003-89a.2
  last: 003-89a.5
  opening: 簡兮簡兮
  lines:
  - {last: 003-89a.3, translation: 7-8}
  - {last: 003-89a.5, translation: 9-10}
- first: 003-90a.2
  last: 003-90a.5
  opening: 碩人俁俁
  lines:
  - {last: 003-90a.3, translation: 14-15}
  - {last: 003-90a.5, translation: 16-17}
- first: 003-91a.2
  last: 003-91a.5
  opening: 左手執籥
  lines:
  - {last: 003-91a.3, translation: 21-22}
  - {last: 003-91a.5, translation: 23-24}
- first: 003-92a.2
  last: 003-93a.1
  opening: 山有榛隰
  lines:
  - {last: 003-92a.3, translation: 28-29}
  - {last: 003-92a.5, translation: 30-31}
  - {last: 003-93a.1, translation: 32-33}
