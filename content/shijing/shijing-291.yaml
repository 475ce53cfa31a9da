section: shijing-zhou-song
title:
  zh: 良耜
translationSource: corpus/shijing/shijing296.txt
corrections:
- {segment: 028-23a.2, old: 耜。, new: 耜，, reason: Verse punctuation.}
- {segment: 028-23a.6, old: 女：, new: 女，, reason: Verse punctuation.}
paragraphs:
- first: 028-23a.2
  last: 028-24a.1
  opening: 畟畟良耜
  lines:
  - {last: 028-23a.3, translation: 12-13}
  - {last: 028-23a.5, translation: 14-15}
  - {last: 028-23a.8, translation: 16-18}
  - {last: 028-23a.11, translation: 19-21}
  - {last: 028-23a.13, translation: 22-23}
  - {last: 028-23a.15, translation: 24-25}
  - {last: 028-23a.18, translation: 26-28}
  - {last: 028-23a.20, translation: 29-30}
  - {last: 028-23a.22, translation: 31-32}
  - {last: 028-24a.1, translation: 33-34}
