section: shijing-cao-feng
title:
  zh: 鳲鳩
translationSource: corpus/shijing/shijing153.txt
corrections:
- {segment: 014-16a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 014-16a.6, old: 兮？, new: 兮，, reason: Verse punctuation.}
- {segment: 014-17a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 014-17a.6, old: 絲？, new: 絲，, reason: Verse punctuation.}
- {segment: 014-18a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 014-18a.6, old: 忒？, new: 忒，, reason: Verse punctuation.}
- {segment: 014-19a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 014-19a.6, old: 人？, new: 人，, reason: Verse punctuation.}
- {segment: 014-20a.1, old: 年。, new: 年？, reason: Verse punctuation.}
paragraphs:
- first: 014-16a.2
  last: 014-16a.7
  opening: 鳲鳩在桑
  lines:
  - {last: 014-16a.3, translation: 6-7}
  - {last: 014-16a.5, translation: 8-9}
  - {last: 014-16a.7, translation: 10-11}
- first: 014-17a.2
  last: 014-17a.7
  opening: 鳲鳩在桑
  lines:
  - {last: 014-17a.3, translation: 15-16}
  - {last: 014-17a.5, translation: 17-18}
  - {last: 014-17a.7, translation: 19-20}
- first: 014-18a.2
  last: 014-18a.7
  opening: 鳲鳩在桑
  lines:
  - {last: 014-18a.3, translation: 24-25}
  - {last: 014-18a.5, translation: 26-27}
  - {last: 014-18a.7, translation: 28-29}
- first: 014-19a.2
  last: 014-20a.1
  opening: 鳲鳩在桑
  lines:
  - {last: 014-19a.3, translation: 33-34}
  - {last: 014-19a.5, translation: 35-36}
  - {last: 014-20a.1, translation: 37-38}
