section: shijing-shang-song
title:
  zh: 烈祖
translationSource: 9394-0.txt
corrections:
- {segment: 030-7a.2, old: 祖。, new: 祖，, reason: Verse punctuation.}
translationCorrections:
- {line: 1230, old: 'offerings[1]', new: offerings, reason: Footnote marker.}
paragraphs:
- first: 030-7a.2
  last: 030-8a.1
  opening: 嗟嗟烈祖
  lines:
  - {last: 030-7a.3, translation: {lines: 1217-1218, endsBefore: Repeatedly conferred}}
  - {last: 030-7a.5, translation: {lines: 1218-1219, startsAt: Repeatedly conferred}}
  - {last: 030-7a.7, translation: {lines: 1221-1222, endsBefore: There are}}
  - {last: 030-7a.9, translation: {lines: 1222-1223, startsAt: There are, endsBefore: By these}}
  - {last: 030-7a.11, translation: {lines: 1223-1225, startsAt: By these, endsBefore: He will}}
  - {last: 030-7a.13, translation: {lines: 1225-1226, startsAt: He will}}
  - {last: 030-7a.15, translation: {lines: 1228-1229, endsBefore: (The}}
  - {last: 030-7a.17, translation: {lines: 1229-1231, startsAt: (The princes), endsBefore: And from}}
  - {last: 030-7a.19, translation: {lines: 1231-1232, startsAt: And from, endsBefore: (Our ancestor)}}
  - {last: 030-7a.21, translation: {lines: 1232-1233, startsAt: (Our ancestor)}}
  - {last: 030-8a.1, translation: 1235-1236}
