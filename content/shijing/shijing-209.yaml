section: shijing-xiao-ya-gu-feng
title:
  zh: 楚茨
translationSource: corpus/shijing/shijing214.txt
corrections:
- {segment: 020-68a.11, old: 祀，, new: 祀。, reason: Verse punctuation.}
- {segment: 020-69a.2, old: 蹌。, new: 蹌，, reason: Verse punctuation.}
- {segment: 020-69a.10, old: 饗，, new: 饗。, reason: Verse punctuation.}
- {segment: 020-70a.11, old: 格：, new: 格，, reason: Verse punctuation.}
- {segment: 020-71a.2, old: 矣。, new: 矣，, reason: Verse punctuation.}
- {segment: 020-71a.5, old: 孫，, new: 孫。, reason: Verse punctuation.}
- {segment: 020-72a.5, old: 告：, new: 告。, reason: Verse punctuation.}
translationCorrections:
- {line: 36, old: descendent, new: descendant, reason: Misspelling.}
- {line: 65, old: descendent, new: descendant, reason: Misspelling.}
- {line: 81, old: descendent, new: descendant, reason: Misspelling.}
paragraphs:
- first: 020-68a.2
  last: 020-69a.1
  opening: 楚楚者茨
  lines:
  - {last: 020-68a.3, translation: 9-10}
  - {last: 020-68a.5, translation: 11-12}
  - {last: 020-68a.7, translation: 13-14}
  - {last: 020-68a.9, translation: 15-16}
  - {last: 020-68a.11, translation: 17-18}
  - {last: 020-69a.1, translation: 19-20}
- first: 020-69a.2
  last: 020-70a.1
  opening: 濟濟蹌蹌
  lines:
  - {last: 020-69a.4, translation: 27-29}
  - {last: 020-69a.6, translation: 30-31}
  - {last: 020-69a.8, translation: 32-33}
  - {last: 020-69a.10, translation: 34-35}
  - {last: 020-70a.1, translation: 36-38}
- first: 020-70a.2
  last: 020-71a.1
  opening: 執爨踖踖
  lines:
  - {last: 020-70a.4, translation: 45-47}
  - {last: 020-70a.6, translation: 48-49}
  - {last: 020-70a.8, translation: 50-51}
  - {last: 020-70a.10, translation: 52-53}
  - {last: 020-71a.1, translation: 54-56}
- first: 020-71a.2
  last: 020-72a.1
  opening: 我孔熯矣
  lines:
  - {last: 020-71a.3, translation: 62-63}
  - {last: 020-71a.5, translation: 64-65}
  - {last: 020-71a.7, translation: 66-67}
  - {last: 020-71a.9, translation: 68-69}
  - {last: 020-71a.11, translation: 70-71}
  - {last: 020-72a.1, translation: 72-73}
- first: 020-72a.2
  last: 020-72a.13
  opening: 禮儀既備
  lines:
  - {last: 020-72a.3, translation: 79-80}
  - {last: 020-72a.5, translation: 81-82}
  - {last: 020-72a.7, translation: 83-84}
  - {last: 020-72a.9, translation: 85-86}
  - {last: 020-72a.11, translation: 87-88}
  - {last: 020-72a.13, translation: 89-90}
- first: 020-73a.2
  last: 020-74a.1
  opening: 樂具入奏
  lines:
  - {last: 020-73a.3, translation: 96-97}
  - {last: 020-73a.5, translation: 98-99}
  - {last: 020-73a.7, translation: 100-101}
  - {last: 020-73a.9, translation: 102-103}
  - {last: 020-73a.11, translation: 104-105}
  - {last: 020-74a.1, translation: 106-107}
