section: shijing-lu-song
title:
  zh: 閟宮
translationSource: 9394-0.txt
corrections:
- {segment: 029-27a.2, old: 侐。, new: 侐，, reason: Verse punctuation.}
- {segment: 029-27a.4, old: 嫄。, new: 嫄，, reason: Verse punctuation.}
- {segment: 029-27a.10, old: 福：, new: 福。, reason: Verse punctuation.}
- {segment: 029-28a.9, old: 野：, new: 野。, reason: Verse punctuation.}
- {segment: 029-28a.10, old: 虞。, new: 虞，, reason: Verse punctuation.}
- {segment: 029-28a.14, old: 父。, new: 父，, reason: Verse punctuation.}
- {segment: 029-29a.11, old: 忒：, new: 忒。, reason: Verse punctuation.}
- {segment: 029-29a.12, old: 帝。, new: 帝，, reason: Verse punctuation.}
- {segment: 029-30a.12, old: 方。, new: 方，, reason: Verse punctuation.}
- {segment: 029-32a.3, old: 詹：, new: 詹。, reason: Verse punctuation.}
- {segment: 029-33a.3, old: 宅，, new: 宅。, reason: Verse punctuation.}
- {segment: 029-33a.7, old: 從，, new: 從。, reason: Verse punctuation.}
- {segment: 029-34a.2, old: 嘏。, new: 嘏，, reason: Verse punctuation.}
- {segment: 029-35a.3, old: 柏，, new: 柏。, reason: Verse punctuation.}
- {segment: 029-35a.6, old: 舄。, new: 舄，, reason: Verse punctuation.}
- {segment: 029-35a.9, old: 作：, new: 作，, reason: Verse punctuation.}
translationCorrections:
- {line: 2564, old: I. How, new: How, reason: Stanza number.}
- {line: 2565, old: 'Yüan[1]', new: Yüan, reason: Footnote marker.}
- {line: 2581, old: 'Thâi[1]', new: Thâi, reason: Footnote marker.}
- {line: 2581, old: 2. Among, new: Among, reason: Stanza number.}
- {line: 2584, old: 'Mû [2]', new: Mû, reason: Footnote marker.}
- {line: 2585, old: 'you [3]', new: you, reason: Footnote marker.}
- {line: 2586, old: 'equally,', new: equally, reason: Scanning error.}
- {line: 2587, old: 'uncle [4]', new: uncle, reason: Footnote marker.}
- {line: 2591, old: 3. Accordingly, new: Accordingly, reason: Stanza number.}
- {line: 2591, old: duke of Lo, new: duke of Lû, reason: Scanning error.}
- {line: 2593, old: 'states [5]', new: states, reason: Footnote marker.}
- {line: 2610, old: 'error[1]', new: error, reason: Footnote marker.}
- {line: 2612, old: 'pure [2]', new: pure, reason: Footnote marker.}
- {line: 2612, old: pure They, new: pure. They, reason: Scanning error.}
- {line: 2616, old: 'season[3]', new: season, reason: Footnote marker.}
- {line: 2616, old: 4. In, new: In, reason: Stanza number.}
- {line: 2617, old: 'summer [4]', new: summer, reason: Footnote marker.}
- {line: 2618, old: 'one [5]', new: one, reason: Footnote marker.}
- {line: 2618, old: 'in, its dignity', new: in its dignity;, reason: Scanning error.}
- {line: 2619, old: '[6]', new: '', reason: Footnote marker.}
- {line: 2619, old: ; Roast, new: Roast, reason: Line break moved to the end of the sentence.}
- {line: 2620, old: 'stands [7]', new: stands, reason: Footnote marker.}
- {line: 2651, old: 'eastern,', new: eastern, reason: Scanning error.}
- {line: 2654, old: '(ministers)[1]', new: (ministers), reason: Footnote marker.}
- {line: 2656, old: 5. Our, new: Our, reason: Stanza number.}
- {line: 2659, old: 'helmets [2]', new: helmets, reason: Footnote marker.}
- {line: 2661, old: 'Shû [3]', new: Shû, reason: Footnote marker.}
- {line: 2688, old: 'Lû [1]', new: Lû, reason: Footnote marker.}
- {line: 2688, old: 6. The, new: The, reason: Stanza number.}
- {line: 2689, old: 'Mang [2]', new: Mang, reason: Footnote marker.}
- {line: 2689, old: Mang., new: 'Mang,', reason: Scanning error.}
- {line: 2694, old: 'Yî [3]', new: Yî, reason: Footnote marker.}
- {line: 2694, old: 7. He, new: He, reason: Stanza number.}
- {line: 2695, old: 'Hsü [4]', new: Hsü, reason: Footnote marker.}
- {line: 2696, old: 'Mo [5]', new: Mo, reason: Footnote marker.}
- {line: 2701, old: 8. Heaven, new: Heaven, reason: Stanza number.}
- {line: 2718, old: 'Hsü[1]', new: Hsü, reason: Footnote marker.}
- {line: 2721, old: 'officers[2]', new: officers, reason: Footnote marker.}
- {line: 2725, old: 'Zû-lâi [3]', new: Zû-lâi, reason: Footnote marker.}
- {line: 2725, old: 'Hsin-fû [3]', new: Hsin-fû, reason: Footnote marker.}
- {line: 2725, old: 9. The, new: The, reason: Stanza number.}
- {line: 2726, old: line. The, new: line., reason: Line break moved to the end of the sentence.}
- {line: 2727, old: projecting, new: The projecting, reason: Line break moved to the end of the sentence.}
paragraphs:
- first: 029-27a.2
  last: 029-27a.18
  opening: 閟宮有侐
  lines:
  - {last: 029-27a.3, translation: {lines: 2564-2565, endsBefore: Highly distinguished}}
  - {last: 029-27a.6, translation: {lines: 2565-2566, startsAt: Highly distinguished, endsBefore: And without}}
  - {last: 029-27a.8, translation: {lines: 2566-2567, startsAt: And without, endsBefore: She gave}}
  - {last: 029-27a.10, translation: {lines: 2567-2568, startsAt: She gave, endsBefore: (To know)}}
  - {last: 029-27a.12, translation: {lines: '2568-2570,2576', startsAt: (To know), endsBefore: Anon he}}
  - {last: 029-27a.14, translation: {lines: 2576-2577, startsAt: Anon he, endsBefore: The (ordinary)}}
  - {last: 029-27a.16, translation: {lines: 2577-2578, startsAt: The (ordinary), endsBefore: Ere long}}
  - {last: 029-27a.18, translation: {lines: 2578-2579, startsAt: Ere long}}
- first: 029-28a.2
  last: 029-28a.18
  opening: 后稷之孫
  lines:
  - {last: 029-28a.3, translation: {lines: '2581', endsBefore: Dwelling on}}
  - {last: 029-28a.5, translation: {lines: 2581-2582, startsAt: Dwelling on, endsBefore: In process}}
  - {last: 029-28a.7, translation: {lines: 2582-2583, startsAt: In process, endsBefore: And (the}}
  - {last: 029-28a.9, translation: {lines: 2583-2584, startsAt: And (the, endsBefore: '''Have no'}}
  - {last: 029-28a.11, translation: {lines: 2584-2585, startsAt: '''Have no', endsBefore: Wû}}
  - {last: 029-28a.13, translation: {lines: 2585-2587, startsAt: Wû disposed, endsBefore: (Then) king}}
  - {last: 029-28a.16, translation: {lines: 2587-2588, startsAt: (Then) king, endsBefore: I will greatly}}
  - {last: 029-28a.18, translation: {lines: 2588-2589, startsAt: I will}}
- first: 029-29a.2
  last: 029-29a.18
  opening: 乃命魯公
  lines:
  - {last: 029-29a.3, translation: {lines: 2591-2592, endsBefore: Giving him}}
  - {last: 029-29a.5, translation: {lines: 2592-2593, startsAt: Giving him, endsBefore: The (present)}}
  - {last: 029-29a.7, translation: {lines: 2593-2594, startsAt: The (present), endsBefore: With dragon-emblazoned}}
  - {last: 029-29a.9, translation: {lines: 2594-2595, startsAt: With dragon-emblazoned, endsBefore: In spring}}
  - {last: 029-29a.11, translation: {lines: '2595,2610', startsAt: In spring, endsBefore: To}}
  - {last: 029-29a.13, translation: {lines: 2610-2611, startsAt: To the, endsBefore: He offers}}
  - {last: 029-29a.16, translation: {lines: 2611-2613, startsAt: He offers, endsBefore: The duke}}
  - {last: 029-29a.18, translation: {lines: 2613-2614, startsAt: The duke}}
- first: 029-30a.2
  last: 029-30a.17
  opening: 秋而載嘗
  lines:
  - {last: 029-30a.3, translation: {lines: 2616-2617, endsBefore: They are}}
  - {last: 029-30a.5, translation: {lines: 2617-2618, startsAt: They are}}
  - {last: 029-30a.7, translation: {lines: 2619-2620, endsBefore: And the}}
  - {last: 029-30a.9, translation: {lines: '2620-2621,2650', startsAt: And the, endsBefore: (Your ancestors)}}
  - {last: 029-30a.11, translation: {lines: 2650-2651, startsAt: (Your ancestors), endsBefore: To preserve}}
  - {last: 029-30a.13, translation: {lines: 2651-2652, startsAt: To preserve, endsBefore: 'Unwaning, unfallen,'}}
  - {last: 029-30a.15, translation: {lines: 2652-2653, startsAt: 'Unwaning, unfallen,', endsBefore: They will}}
  - {last: 029-30a.17, translation: {lines: 2653-2654, startsAt: They will}}
- first: 029-31a.2
  last: 029-32a.1
  opening: 公車千乘
  lines:
  - {last: 029-31a.4, translation: {lines: 2656-2658, endsBefore: His footmen}}
  - {last: 029-31a.7, translation: {lines: 2658-2660, startsAt: His footmen, endsBefore: To deal}}
  - {last: 029-31a.10, translation: {lines: 2660-2662, startsAt: To deal, endsBefore: (The spirits}}
  - {last: 029-31a.12, translation: {lines: '2662,2683', startsAt: (The spirits, endsBefore: The hoary}}
  - {last: 029-31a.14, translation: {lines: 2683-2684, startsAt: The hoary, endsBefore: They shall}}
  - {last: 029-31a.16, translation: {lines: 2684-2685, startsAt: They shall, endsBefore: For myriads}}
  - {last: 029-32a.1, translation: {lines: 2685-2686, startsAt: For myriads}}
- first: 029-32a.2
  last: 029-33a.1
  opening: 泰山巖巖
  lines:
  - {last: 029-32a.3, translation: '2688'}
  - {last: 029-32a.5, translation: {lines: 2689-2690, endsBefore: Even the}}
  - {last: 029-32a.7, translation: {lines: 2690-2691, startsAt: Even the, endsBefore: All will}}
  - {last: 029-33a.1, translation: {lines: 2691-2692, startsAt: All will}}
- first: 029-33a.2
  last: 029-34a.1
  opening: 保有鳧繹
  lines:
  - {last: 029-33a.3, translation: {lines: 2694-2695, endsBefore: Even to}}
  - {last: 029-33a.5, translation: {lines: 2695-2696, startsAt: Even to, endsBefore: And those}}
  - {last: 029-33a.7, translation: {lines: 2696-2697, startsAt: And those, endsBefore: Not one}}
  - {last: 029-34a.1, translation: {lines: 2697-2699, startsAt: Not one}}
- first: 029-34a.2
  last: 029-35a.1
  opening: 天錫公純
  lines:
  - {last: 029-34a.3, translation: {lines: '2701-2702,2718', endsBefore: He shall}}
  - {last: 029-34a.5, translation: {lines: 2718-2719, startsAt: He shall, endsBefore: Then shall}}
  - {last: 029-34a.7, translation: {lines: 2719-2720, startsAt: Then shall, endsBefore: With his excellent}}
  - {last: 029-34a.9, translation: {lines: 2720-2722, startsAt: With his excellent, endsBefore: Thus receiving}}
  - {last: 029-35a.1, translation: {lines: 2722-2723, startsAt: Thus receiving}}
- first: 029-35a.2
  last: 029-36a.1
  opening: 徂來之松
  lines:
  - {last: 029-35a.3, translation: {lines: '2725', endsBefore: Were cut}}
  - {last: 029-35a.5, translation: {lines: 2725-2726, startsAt: Were cut}}
  - {last: 029-35a.8, translation: {lines: 2727-2728, endsBefore: The work}}
  - {last: 029-36a.1, translation: {lines: 2728-2730, startsAt: The work}}
