section: shijing-wang-feng
title:
  zh: 揚之水
translationSource: corpus/shijing/shijing069.txt
corrections:
- {segment: 006-19a.3, old: 薪？, new: 薪。, reason: Verse punctuation.}
- {segment: 006-19a.5, old: 申？, new: 申。, reason: Verse punctuation.}
- {segment: 006-19a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
- {segment: 006-20a.3, old: 楚？, new: 楚。, reason: Verse punctuation.}
- {segment: 006-20a.5, old: 甫？, new: 甫。, reason: Verse punctuation.}
- {segment: 006-20a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
- {segment: 006-21a.3, old: 蒲？, new: 蒲。, reason: Verse punctuation.}
- {segment: 006-21a.5, old: 許？, new: 許。, reason: Verse punctuation.}
- {segment: 006-21a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
paragraphs:
- first: 006-19a.2
  last: 006-20a.1
  opening: 揚之水不
  lines:
  - {last: 006-19a.3, translation: 6-7}
  - {last: 006-19a.5, translation: 8-9}
  - {last: 006-20a.1, translation: 10-11}
- first: 006-20a.2
  last: 006-21a.1
  opening: 揚之水不
  lines:
  - {last: 006-20a.3, translation: 15-16}
  - {last: 006-20a.5, translation: 17-18}
  - {last: 006-21a.1, translation: 19-20}
- first: 006-21a.2
  last: 006-22a.1
  opening: 揚之水不
  lines:
  - {last: 006-21a.3, translation: 24-25}
  - {last: 006-21a.5, translation: 26-27}
  - {last: 006-22a.1, translation: 28-29}
