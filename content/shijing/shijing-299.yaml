section: shijing-lu-song
title:
  zh: 泮水
translationSource: 9394-0.txt
corrections:
- {segment: 029-16a.2, old: 水。, new: 水，, reason: Verse punctuation.}
- {segment: 029-17a.2, old: 水。, new: 水，, reason: Verse punctuation.}
- {segment: 029-17a.6, old: 蹻？, new: 蹻，, reason: Verse punctuation.}
- {segment: 029-17a.7, old: 昭：, new: 昭。, reason: Verse punctuation.}
- {segment: 029-18a.2, old: 水。, new: 水，, reason: Verse punctuation.}
- {segment: 029-19a.2, old: 侯。, new: 侯，, reason: Verse punctuation.}
- {segment: 029-19a.6, old: 武。, new: 武，, reason: Verse punctuation.}
- {segment: 029-20a.2, old: 侯。, new: 侯，, reason: Verse punctuation.}
- {segment: 029-20a.6, old: 臣。, new: 臣，, reason: Verse punctuation.}
- {segment: 029-21a.2, old: 士。, new: 士，, reason: Verse punctuation.}
- {segment: 029-21a.6, old: 皇。, new: 皇，, reason: Verse punctuation.}
- {segment: 029-23a.7, old: 琛：, new: 琛。, reason: Verse punctuation.}
translationCorrections:
- {line: 2438, old: 'water [1]', new: water, reason: Footnote marker.}
- {line: 2438, old: 1. Pleasant, new: Pleasant, reason: Stanza number.}
- {line: 2443, old: 2. Pleasant, new: Pleasant, reason: Stanza number.}
- {line: 2448, old: 3. Pleasant, new: Pleasant, reason: Stanza number.}
- {line: 2472, old: 4. Very, new: Very, reason: Stanza number.}
- {line: 2477, old: 'ancestors [1]', new: ancestors, reason: Footnote marker.}
- {line: 2480, old: 5. Very, new: Very, reason: Stanza number.}
- {line: 2482, old: 'him [2]', new: him, reason: Footnote marker.}
- {line: 2483, old: 'foes)[3]', new: foes), reason: Footnote marker.}
- {line: 2484, old: 'Kâo-yâo [4]', new: Kâo-yâo, reason: Footnote marker.}
- {line: 2484, old: Kâo-yâo Will, new: 'Kâo-yâo, Will', reason: Scanning error.}
- {line: 2486, old: 6. His, new: His, reason: Stanza number.}
- {line: 2507, old: 'judges [1]', new: judges, reason: Footnote marker.}
- {line: 2510, old: 7. How, new: How, reason: Stanza number.}
- {line: 2514, old: 'won [2]', new: won, reason: Footnote marker.}
- {line: 2516, old: 8. They, new: They, reason: Stanza number.}
- {line: 2518, old: 'notes [3]', new: notes, reason: Footnote marker.}
- {line: 2521, old: 'metals [4]', new: metals, reason: Footnote marker.}
paragraphs:
- first: 029-16a.2
  last: 029-16a.9
  opening: 思樂泮水
  lines:
  - {last: 029-16a.3, translation: {lines: 2438-2439, endsBefore: The marquis}}
  - {last: 029-16a.5, translation: {lines: 2439-2440, startsAt: The marquis, endsBefore: His banner}}
  - {last: 029-16a.7, translation: {lines: 2440-2441, startsAt: His banner, endsBefore: Small and}}
  - {last: 029-16a.9, translation: {lines: '2441', startsAt: Small and}}
- first: 029-17a.2
  last: 029-17a.9
  opening: 思樂泮水
  lines:
  - {last: 029-17a.3, translation: '2443'}
  - {last: 029-17a.5, translation: {lines: '2444', endsBefore: His horses}}
  - {last: 029-17a.7, translation: {lines: 2444-2445, startsAt: His horses, endsBefore: Blandly he}}
  - {last: 029-17a.9, translation: {lines: 2445-2446, startsAt: Blandly he}}
- first: 029-18a.2
  last: 029-19a.1
  opening: 思樂泮水
  lines:
  - {last: 029-18a.3, translation: {lines: 2448-2449, endsBefore: The marquis}}
  - {last: 029-18a.5, translation: {lines: '2449', startsAt: The marquis}}
  - {last: 029-18a.7, translation: {lines: '2450,2469', endsBefore: May he}}
  - {last: 029-19a.1, translation: {lines: 2469-2470, startsAt: May he}}
- first: 029-19a.2
  last: 029-19a.9
  opening: 穆穆魯侯
  lines:
  - {last: 029-19a.3, translation: {lines: 2472-2473, endsBefore: And reverently}}
  - {last: 029-19a.5, translation: {lines: 2473-2474, startsAt: And reverently}}
  - {last: 029-19a.7, translation: {lines: 2476-2477, endsBefore: In everything}}
  - {last: 029-19a.9, translation: {lines: 2477-2478, startsAt: In everything}}
- first: 029-20a.2
  last: 029-20a.9
  opening: 明明魯侯
  lines:
  - {last: 029-20a.3, translation: '2480'}
  - {last: 029-20a.5, translation: {lines: 2481-2482, endsBefore: His martial-looking}}
  - {last: 029-20a.7, translation: {lines: 2482-2483, startsAt: His martial-looking, endsBefore: 'His examiners,'}}
  - {last: 029-20a.9, translation: {lines: 2483-2484, startsAt: 'His examiners,'}}
- first: 029-21a.2
  last: 029-21a.9
  opening: 濟濟多士
  lines:
  - {last: 029-21a.3, translation: '2486'}
  - {last: 029-21a.5, translation: {lines: 2487-2488, endsBefore: Vigorous and}}
  - {last: 029-21a.7, translation: {lines: '2488,2507', startsAt: Vigorous and, endsBefore: Without appeal}}
  - {last: 029-21a.9, translation: {lines: 2507-2508, startsAt: Without appeal}}
- first: 029-22a.2
  last: 029-22a.9
  opening: 角弓其觩
  lines:
  - {last: 029-22a.3, translation: {lines: 2510-2511, endsBefore: Their war}}
  - {last: 029-22a.5, translation: {lines: 2511-2512, startsAt: Their war, endsBefore: They have}}
  - {last: 029-22a.7, translation: {lines: 2512-2513, startsAt: They have, endsBefore: Only lay}}
  - {last: 029-22a.9, translation: {lines: 2513-2514, startsAt: Only lay}}
- first: 029-23a.2
  last: 029-23a.9
  opening: 翩彼飛鴞
  lines:
  - {last: 029-23a.3, translation: {lines: 2516-2517, endsBefore: They eat}}
  - {last: 029-23a.5, translation: {lines: 2517-2518, startsAt: They eat, endsBefore: So awakened}}
  - {last: 029-23a.7, translation: {lines: 2518-2519, startsAt: So awakened, endsBefore: Their large}}
  - {last: 029-23a.9, translation: {lines: 2519-2521, startsAt: Their large}}
