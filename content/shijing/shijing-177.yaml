section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 六月
translationSource: corpus/shijing/shijing182.txt
translationCorrections:
- {line: 11, old: accountrements, new: accoutrements, reason: Misspelling.}
- {line: 23, old: accountrements, new: accoutrements, reason: Misspelling.}
- {line: 24, old: accountrements, new: accoutrements, reason: Misspelling.}
paragraphs:
- first: 017-48a.2
  last: 017-48a.9
  opening: 六月棲棲
  lines:
  - {last: 017-48a.3, translation: 8-9}
  - {last: 017-48a.5, translation: 10-11}
  - {last: 017-48a.7, translation: 12-13}
  - {last: 017-48a.9, translation: 14-15}
- first: 017-49a.2
  last: 017-49a.9
  opening: 比物四驪
  lines:
  - {last: 017-49a.3, translation: 20-21}
  - {last: 017-49a.5, translation: 22-23}
  - {last: 017-49a.7, translation: 24-25}
  - {last: 017-49a.9, translation: 26-27}
- first: 017-49a.10
  last: 017-49a.17
  opening: 四牡脩廣
  lines:
  - {last: 017-49a.11, translation: 32-33}
  - {last: 017-49a.13, translation: 34-35}
  - {last: 017-49a.15, translation: 36-37}
  - {last: 017-49a.17, translation: 38-39}
- first: 017-50a.2
  last: 017-50a.9
  opening: 玁狁匪茹
  lines:
  - {last: 017-50a.3, translation: 44-45}
  - {last: 017-50a.5, translation: 46-47}
  - {last: 017-50a.7, translation: 48-49}
  - {last: 017-50a.9, translation: 50-51}
- first: 017-51a.2
  last: 017-52a.1
  opening: 戎車既安
  lines:
  - {last: 017-51a.3, translation: 56-57}
  - {last: 017-51a.5, translation: 58-59}
  - {last: 017-51a.7, translation: 60-61}
  - {last: 017-52a.1, translation: 62-63}
- first: 017-52a.2
  last: 017-53a.1
  opening: 吉甫燕喜
  lines:
  - {last: 017-52a.3, translation: 68-69}
  - {last: 017-52a.5, translation: 70-71}
  - {last: 017-52a.7, translation: 72-73}
  - {last: 017-53a.1, translation: 74-75}
