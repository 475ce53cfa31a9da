section: shijing-shang-song
title:
  zh: 玄鳥
translationSource: 9394-0.txt
corrections:
- {segment: 030-11a.3, old: 商。, new: 商，, reason: Verse punctuation.}
- {segment: 030-11a.12, old: 子。, new: 子，, reason: Verse punctuation.}
translationCorrections:
- {line: 1261, old: 'Shang[1]', new: Shang, reason: Footnote marker.}
- {line: 1266, old: 'regions[2]', new: regions, reason: Footnote marker.}
- {line: 1284, old: 'Shang[1]', new: Shang, reason: Footnote marker.}
- {line: 1285, old: 'Wû-ting [2]', new: Wû-ting, reason: Footnote marker.}
- {line: 1294, old: 'seas [3]', new: seas, reason: Footnote marker.}
- {line: 1295, old: 'border [4]', new: border, reason: Footnote marker.}
- {line: 1295, old: 'Yin[5]', new: Yin, reason: Footnote marker.}
paragraphs:
- first: 030-11a.2
  last: 030-12a.1
  opening: 天命玄鳥
  lines:
  - {last: 030-11a.4, translation: {lines: 1260-1262, endsBefore: (Then) long}}
  - {last: 030-11a.6, translation: {lines: 1262-1263, startsAt: (Then) long}}
  - {last: 030-11a.8, translation: {lines: 1265-1266, endsBefore: The}}
  - {last: 030-11a.11, translation: {lines: '1266,1284-1285', startsAt: The first}}
  - {last: 030-11a.13, translation: {lines: 1287-1288, endsBefore: 'Ten princes,'}}
  - {last: 030-11a.15, translation: {lines: 1288-1289, startsAt: 'Ten princes,'}}
  - {last: 030-11a.18, translation: 1291-1292}
  - {last: 030-11a.21, translation: {lines: 1294-1295, endsBefore: That Yin}}
  - {last: 030-12a.1, translation: {lines: 1295-1297, startsAt: That Yin}}
