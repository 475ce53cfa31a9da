section: shijing-shang-song
title:
  zh: 長發
translationSource: 9394-0.txt
corrections:
- {segment: 030-15a.2, old: 商。, new: 商，, reason: Verse punctuation.}
- {segment: 030-16a.2, old: 撥。, new: 撥，, reason: Verse punctuation.}
- {segment: 030-17a.2, old: 違。, new: 違，, reason: Verse punctuation.}
- {segment: 030-17a.6, old: 遲；, new: 遲，, reason: Verse punctuation.}
- {segment: 030-18a.6, old: 柔，, new: 柔。, reason: Verse punctuation.}
- {segment: 030-18a.7, old: 優：, new: 優，, reason: Verse punctuation.}
- {segment: 030-19a.5, old: 勇：, new: 勇，, reason: Verse punctuation.}
- {segment: 030-19a.6, old: 動，, new: 動。, reason: Verse punctuation.}
- {segment: 030-19a.7, old: 竦。, new: 竦，, reason: Verse punctuation.}
- {segment: 030-20a.8, old: 截：, new: 截，, reason: Verse punctuation.}
- {segment: 030-21a.4, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 030-21a.5, old: 士，, new: 士。, reason: Verse punctuation.}
translationCorrections:
- {line: 1337, old: Yû, new: Yü, reason: Scanning error.}
- {line: 1341, old: 'Shang[1]', new: Shang, reason: Footnote marker.}
- {line: 1343, old: 'sway[2]', new: sway, reason: Footnote marker.}
- {line: 1345, old: 'success[3]', new: success, reason: Footnote marker.}
- {line: 1346, old: 'instructions[4]', new: instructions, reason: Footnote marker.}
- {line: 1346, old: (to his instructions, new: (to his instructions), reason: Scanning error.}
- {line: 1347, old: 'ardent [5]', new: ardent, reason: Footnote marker.}
- {line: 1386, old: 'growth[1]', new: growth, reason: Footnote marker.}
- {line: 1397, old: 'peril[1]', new: peril, reason: Footnote marker.}
- {line: 1399, old: 'Â-hang[2]', new: Â-hang, reason: Footnote marker.}
paragraphs:
- first: 030-15a.2
  last: 030-16a.1
  opening: 濬哲維商
  lines:
  - {last: 030-15a.3, translation: 1334-1335}
  - {last: 030-15a.5, translation: {lines: 1337-1338, endsBefore: And assigned}}
  - {last: 030-15a.7, translation: {lines: 1338-1340, startsAt: And assigned, endsBefore: (Even) then}}
  - {last: 030-16a.1, translation: {lines: 1340-1341, startsAt: (Even) then}}
- first: 030-16a.2
  last: 030-17a.1
  opening: 玄王桓撥
  lines:
  - {last: 030-16a.4, translation: {lines: 1343-1345, endsBefore: He followed}}
  - {last: 030-16a.6, translation: {lines: 1345-1346, startsAt: He followed, endsBefore: (Then}}
  - {last: 030-17a.1, translation: {lines: 1346-1348, startsAt: (Then came)}}
- first: 030-17a.2
  last: 030-17a.8
  opening: 帝命不違
  lines:
  - {last: 030-17a.3, translation: {lines: 1367-1368, endsBefore: Thang was not}}
  - {last: 030-17a.5, translation: {lines: 1368-1369, startsAt: Thang was, endsBefore: Brilliant was}}
  - {last: 030-17a.8, translation: {lines: 1369-1371, startsAt: Brilliant was}}
- first: 030-18a.2
  last: 030-19a.1
  opening: 受小球大
  lines:
  - {last: 030-18a.4, translation: {lines: 1373-1375, endsBefore: He was}}
  - {last: 030-18a.6, translation: {lines: 1375-1376, startsAt: He was, endsBefore: Gently he}}
  - {last: 030-19a.1, translation: {lines: 1376-1377, startsAt: Gently he}}
- first: 030-19a.2
  last: 030-20a.1
  opening: 受小共大
  lines:
  - {last: 030-19a.4, translation: {lines: 1379-1381, endsBefore: He displayed}}
  - {last: 030-19a.6, translation: {lines: '1381', startsAt: He displayed}}
  - {last: 030-20a.1, translation: '1382'}
- first: 030-20a.2
  last: 030-21a.1
  opening: 武王載旆
  lines:
  - {last: 030-20a.3, translation: {lines: 1384-1385, endsBefore: It was}}
  - {last: 030-20a.5, translation: {lines: '1385', startsAt: It was}}
  - {last: 030-20a.7, translation: '1386'}
  - {last: 030-21a.1, translation: 1387-1388}
- first: 030-21a.2
  last: 030-22a.1
  opening: 昔在中葉
  lines:
  - {last: 030-21a.3, translation: {lines: '1390,1397', endsBefore: But truly}}
  - {last: 030-21a.5, translation: {lines: 1397-1398, startsAt: But truly}}
  - {last: 030-22a.1, translation: '1399'}
