section: shijing-shang-song
title:
  zh: 殷武
translationSource: 9394-0.txt
corrections:
- {segment: 030-25a.4, old: 冞, new: 罙, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 030-25a.2, old: 武。, new: 武，, reason: Verse punctuation.}
- {segment: 030-26a.2, old: 楚。, new: 楚，, reason: Verse punctuation.}
- {segment: 030-26a.4, old: 湯：, new: 湯，, reason: Verse punctuation.}
- {segment: 030-26a.5, old: 羌，, new: 羌。, reason: Verse punctuation.}
- {segment: 030-27a.3, old: 績：, new: 績。, reason: Verse punctuation.}
- {segment: 030-27a.5, old: 適。, new: 適，, reason: Verse punctuation.}
translationCorrections:
- {line: 1420, old: 'King-Khû [3]', new: King-Khû, reason: Footnote marker.}
- {line: 1446, old: 'Tî[1]', new: Tî, reason: Footnote marker.}
- {line: 1447, old: 'acknowledgment[2]', new: acknowledgment, reason: Footnote marker.}
- {line: 1451, old: 'capitals,', new: capitals, reason: Scanning error.}
- {line: 1452, old: 'king[3]', new: king, reason: Footnote marker.}
- {line: 1478, old: 'King[1]', new: King, reason: Footnote marker.}
paragraphs:
- first: 030-25a.2
  last: 030-26a.1
  opening: 撻彼殷武
  lines:
  - {last: 030-25a.3, translation: 1419-1420}
  - {last: 030-25a.5, translation: {lines: 1440-1441, endsBefore: Till the}}
  - {last: 030-26a.1, translation: {lines: 1441-1442, startsAt: Till the}}
- first: 030-26a.2
  last: 030-27a.1
  opening: 維女荊楚
  lines:
  - {last: 030-26a.3, translation: {lines: 1444-1445, endsBefore: 'Formerly, in'}}
  - {last: 030-26a.5, translation: {lines: 1445-1446, startsAt: 'Formerly, in', endsBefore: They dared}}
  - {last: 030-27a.1, translation: {lines: 1446-1448, startsAt: They dared}}
- first: 030-27a.2
  last: 030-28a.1
  opening: 天命多辟
  lines:
  - {last: 030-27a.3, translation: {lines: 1450-1451, endsBefore: For}}
  - {last: 030-28a.1, translation: {lines: 1451-1453, startsAt: For the}}
- first: 030-28a.2
  last: 030-28a.7
  opening: 天命降監
  lines:
  - {last: 030-28a.3, translation: {lines: 1455-1456, endsBefore: (Our king)}}
  - {last: 030-28a.5, translation: {lines: 1456-1457, startsAt: (Our king), endsBefore: So}}
  - {last: 030-28a.7, translation: {lines: '1457-1458,1472', startsAt: So was}}
- first: 030-29a.2
  last: 030-30a.1
  opening: 商邑翼翼
  lines:
  - {last: 030-29a.3, translation: {lines: 1474-1475, endsBefore: Glorious was}}
  - {last: 030-29a.5, translation: {lines: '1475', startsAt: Glorious was, endsBefore: Long}}
  - {last: 030-30a.1, translation: {lines: 1475-1476, startsAt: Long lived}}
- first: 030-30a.2
  last: 030-30a.8
  opening: 陟彼景山
  lines:
  - {last: 030-30a.3, translation: {lines: 1478-1479, endsBefore: We cut}}
  - {last: 030-30a.5, translation: {lines: 1479-1480, startsAt: We cut, endsBefore: Long are}}
  - {last: 030-30a.8, translation: {lines: 1480-1482, startsAt: Long are}}
