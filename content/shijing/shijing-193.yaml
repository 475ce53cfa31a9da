section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 十月之交
translationSource: corpus/shijing/shijing198.txt
corrections:
- {segment: 019-31a.6, old: 微？, new: 微。, reason: Verse punctuation.}
- {segment: 019-32a.3, old: 行；, new: 行。, reason: Verse punctuation.}
- {segment: 019-33a.1, old: 臧。, new: 臧？, reason: Verse punctuation.}
- {segment: 019-33a.3, old: 令：, new: 令。, reason: Verse punctuation.}
- {segment: 019-35a.2, old: 父。, new: 父，, reason: Verse punctuation.}
- {segment: 019-36a.2, old: 聖。, new: 聖，, reason: Verse punctuation.}
translationCorrections:
- {line: 86, old: multitide, new: multitude, reason: Misspelling.}
paragraphs:
- first: 019-31a.2
  last: 019-32a.1
  opening: 十月之交
  lines:
  - {last: 019-31a.2, translation: 8-9}
  - {last: 019-31a.4, translation: 10-11}
  - {last: 019-31a.6, translation: 12-13}
  - {last: 019-32a.1, translation: 14-15}
- first: 019-32a.2
  last: 019-33a.1
  opening: 日月告凶
  lines:
  - {last: 019-32a.3, translation: 20-21}
  - {last: 019-32a.5, translation: 22-23}
  - {last: 019-32a.7, translation: 24-25}
  - {last: 019-33a.1, translation: 26-27}
- first: 019-33a.2
  last: 019-34a.1
  opening: 爗爗震電
  lines:
  - {last: 019-33a.3, translation: 32-33}
  - {last: 019-33a.5, translation: 34-35}
  - {last: 019-33a.7, translation: 36-37}
  - {last: 019-34a.1, translation: 38-39}
- first: 019-34a.2
  last: 019-35a.1
  opening: 皇父卿士
  lines:
  - {last: 019-34a.3, translation: 44-45}
  - {last: 019-34a.5, translation: 46-47}
  - {last: 019-34a.7, translation: 48-49}
  - {last: 019-35a.1, translation: 50-51}
- first: 019-35a.2
  last: 019-36a.1
  opening: 抑此皇父
  lines:
  - {last: 019-35a.3, translation: 56-57}
  - {last: 019-35a.5, translation: 58-59}
  - {last: 019-35a.7, translation: 60-61}
  - {last: 019-36a.1, translation: 62-63}
- first: 019-36a.2
  last: 019-36a.9
  opening: 皇父孔聖
  lines:
  - {last: 019-36a.3, translation: 68-69}
  - {last: 019-36a.5, translation: 70-71}
  - {last: 019-36a.7, translation: 72-73}
  - {last: 019-36a.9, translation: 74-75}
- first: 019-37a.2
  last: 019-38a.1
  opening: 黽勉從事
  lines:
  - {last: 019-37a.3, translation: 80-81}
  - {last: 019-37a.5, translation: 82-83}
  - {last: 019-37a.7, translation: 84-85}
  - {last: 019-38a.1, translation: 86-87}
- first: 019-38a.2
  last: 019-39a.1
  opening: 悠悠我里
  lines:
  - {last: 019-38a.3, translation: 93-94}
  - {last: 019-38a.5, translation: 95-96}
  - {last: 019-38a.7, translation: 97-98}
  - {last: 019-39a.1, translation: 99-100}
