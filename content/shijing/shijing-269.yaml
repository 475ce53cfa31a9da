section: shijing-zhou-song
title:
  zh: 烈文
translationSource: corpus/shijing/shijing274.txt
corrections:
- {segment: 026-15a.2, old: 公。, new: 公，, reason: Verse punctuation.}
- {segment: 026-15a.10, old: 人？, new: 人，, reason: Verse punctuation.}
translationCorrections:
- {line: 10, old: accomplished princess, new: accomplished princes, reason: Transcription error.}
paragraphs:
- first: 026-15a.2
  last: 026-16a.1
  opening: 烈文辟公
  lines:
  - {last: 026-15a.3, translation: 10-11}
  - {last: 026-15a.5, translation: 12-13}
  - {last: 026-15a.7, translation: 14-15}
  - {last: 026-15a.9, translation: 16-17}
  - {last: 026-15a.11, translation: 18-19}
  - {last: 026-15a.13, translation: 20-21}
  - {last: 026-16a.1, translation: '22'}
