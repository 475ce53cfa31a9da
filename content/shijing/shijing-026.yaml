section: shijing-bei-feng
title:
  zh: 柏舟
translationSource: corpus/shijing/shijing027.txt
corrections:
- {segment: 003-4a.6, old: 愬，, new: 愬。, reason: Verse punctuation.}
- {segment: 003-7a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
paragraphs:
- first: 003-3a.2
  last: 003-4a.1
  opening: 汎彼柏舟
  lines:
  - {last: 003-3a.3, translation: 5-6}
  - {last: 003-3a.5, translation: 7-8}
  - {last: 003-4a.1, translation: 9-10}
- first: 003-4a.2
  last: 003-4a.7
  opening: 我心匪鑒
  lines:
  - {last: 003-4a.3, translation: 14-15}
  - {last: 003-4a.5, translation: 16-17}
  - {last: 003-4a.6, translation: {supplied: 'When I go to tell them my trouble,'}}
  - {last: 003-4a.7, translation: '18'}
- first: 003-5a.2
  last: 003-6a.1
  opening: 我心匪石
  lines:
  - {last: 003-5a.3, translation: 22-23}
  - {last: 003-5a.5, translation: 24-25}
  - {last: 003-6a.1, translation: 26-27}
- first: 003-6a.2
  last: 003-7a.1
  opening: 憂心悄悄
  lines:
  - {last: 003-6a.3, translation: 31-32}
  - {last: 003-6a.5, translation: 33-34}
  - {last: 003-7a.1, translation: 35-36}
- first: 003-7a.2
  last: 003-8a.1
  opening: 日居月諸
  lines:
  - {last: 003-7a.3, translation: 40-41}
  - {last: 003-7a.5, translation: 42-43}
  - {last: 003-8a.1, translation: 44-45}
