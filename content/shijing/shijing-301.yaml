section: shijing-shang-song
title:
  zh: 那
translationSource: 9394-0.txt
corrections:
- {segment: 030-3a.2, old: 與。, new: 與，, reason: Verse punctuation.}
- {segment: 030-3a.12, old: 孫。, new: 孫，, reason: Verse punctuation.}
- {segment: 030-3a.13, old: 聲：, new: 聲。, reason: Verse punctuation.}
- {segment: 030-3a.17, old: 懌？, new: 懌。, reason: Verse punctuation.}
translationCorrections:
- {line: 1144, old: 'ancestor [2]', new: ancestor, reason: Footnote marker.}
- {line: 1147, old: 'thoughts[3]', new: thoughts, reason: Footnote marker.}
- {line: 1178, old: 'performed[1]', new: performed, reason: Footnote marker.}
- {line: 1178, old: 'visitors[2]', new: visitors, reason: Footnote marker.}
- {line: 1185, old: 'autumn[3]', new: autumn, reason: Footnote marker.}
paragraphs:
- first: 030-3a.2
  last: 030-4a.1
  opening: 猗與那與
  lines:
  - {last: 030-3a.3, translation: {lines: '1143', endsBefore: The}}
  - {last: 030-3a.5, translation: {lines: 1143-1144, startsAt: The drums}}
  - {last: 030-3a.7, translation: {lines: 1146-1147, endsBefore: Deep is}}
  - {last: 030-3a.9, translation: {lines: '1147,1173', startsAt: Deep is, endsBefore: All harmonious}}
  - {last: 030-3a.11, translation: {lines: 1173-1174, startsAt: All harmonious, endsBefore: Oh! majestic}}
  - {last: 030-3a.13, translation: {lines: 1174-1175, startsAt: Oh! majestic}}
  - {last: 030-3a.15, translation: {lines: 1177-1178, endsBefore: We have}}
  - {last: 030-3a.17, translation: {lines: 1178-1179, startsAt: We have}}
  - {last: 030-3a.19, translation: {lines: '1181', endsBefore: How to}}
  - {last: 030-3a.21, translation: {lines: 1181-1183, startsAt: How to}}
  - {last: 030-4a.1, translation: 1185-1186}
