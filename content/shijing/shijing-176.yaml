section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 菁菁者莪
translationSource: corpus/shijing/shijing181.txt
corrections:
- {segment: 017-41a.2, old: 莪。, new: 莪，, reason: Verse punctuation.}
- {segment: 017-42a.2, old: 莪。, new: 莪，, reason: Verse punctuation.}
- {segment: 017-43a.2, old: 莪。, new: 莪，, reason: Verse punctuation.}
paragraphs:
- first: 017-41a.2
  last: 017-41a.5
  opening: 菁菁者莪
  lines:
  - {last: 017-41a.3, translation: 7-8}
  - {last: 017-41a.5, translation: 9-10}
- first: 017-42a.2
  last: 017-42a.5
  opening: 菁菁者莪
  lines:
  - {last: 017-42a.3, translation: 14-15}
  - {last: 017-42a.5, translation: 16-17}
- first: 017-43a.2
  last: 017-43a.5
  opening: 菁菁者莪
  lines:
  - {last: 017-43a.3, translation: 21-22}
  - {last: 017-43a.5, translation: 23-24}
- first: 017-44a.2
  last: 017-44a.5
  opening: 汎汎楊舟
  lines:
  - {last: 017-44a.3, translation: 28-29}
  - {last: 017-44a.5, translation: 30-31}
