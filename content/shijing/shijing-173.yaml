section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 蓼蕭
translationSource: corpus/shijing/shijing178.txt
corrections:
- {segment: 017-24a.4, old: 沖，, new: 沖。, reason: Verse punctuation.}
- {segment: 017-24a.5, old: 雝。, new: 雝，, reason: Verse punctuation.}
paragraphs:
- first: 017-21a.2
  last: 017-21a.7
  opening: 蓼彼蕭斯
  lines:
  - {last: 017-21a.3, translation: 7-8}
  - {last: 017-21a.5, translation: 9-10}
  - {last: 017-21a.7, translation: 11-12}
- first: 017-22a.2
  last: 017-23a.1
  opening: 蓼彼蕭斯
  lines:
  - {last: 017-22a.3, translation: 16-17}
  - {last: 017-22a.5, translation: 18-19}
  - {last: 017-23a.1, translation: 20-21}
- first: 017-23a.2
  last: 017-23a.7
  opening: 蓼彼蕭斯
  lines:
  - {last: 017-23a.3, translation: 25-26}
  - {last: 017-23a.5, translation: 27-28}
  - {last: 017-23a.7, translation: 29-30}
- first: 017-24a.2
  last: 017-25a.1
  opening: 蓼彼蕭斯
  lines:
  - {last: 017-24a.2, translation: 34-35}
  - {last: 017-24a.4, translation: 36-37}
  - {last: 017-25a.1, translation: 38-39}
