section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 小弁
translationSource: corpus/shijing/shijing202.txt
corrections:
- {segment: 019-70a.6, old: 天，, new: 天？, reason: Verse punctuation.}
- {segment: 019-72a.7, old: 裏？, new: 裏。, reason: Verse punctuation.}
- {segment: 019-78a.1, old: 後。, new: 後？, reason: Verse punctuation.}
paragraphs:
- first: 019-70a.2
  last: 019-71a.1
  opening: 弁彼鸒斯
  lines:
  - {last: 019-70a.3, translation: 8-9}
  - {last: 019-70a.5, translation: 10-11}
  - {last: 019-70a.7, translation: 12-13}
  - {last: 019-71a.1, translation: 14-15}
- first: 019-71a.2
  last: 019-72a.1
  opening: 踧踧周道
  lines:
  - {last: 019-71a.3, translation: 20-21}
  - {last: 019-71a.5, translation: 22-23}
  - {last: 019-71a.7, translation: 24-25}
  - {last: 019-72a.1, translation: 26-27}
- first: 019-72a.2
  last: 019-73a.1
  opening: 維桑與梓
  lines:
  - {last: 019-72a.3, translation: 32-33}
  - {last: 019-72a.5, translation: 34-35}
  - {last: 019-72a.7, translation: 36-37}
  - {last: 019-73a.1, translation: 38-39}
- first: 019-73a.2
  last: 019-73a.9
  opening: 菀彼柳斯
  lines:
  - {last: 019-73a.3, translation: 44-45}
  - {last: 019-73a.5, translation: 46-47}
  - {last: 019-73a.7, translation: 48-49}
  - {last: 019-73a.9, translation: 50-51}
- first: 019-74a.2
  last: 019-75a.1
  opening: 鹿斯之奔
  lines:
  - {last: 019-74a.3, translation: 56-57}
  - {last: 019-74a.5, translation: 58-59}
  - {last: 019-74a.7, translation: 60-61}
  - {last: 019-75a.1, translation: 62-63}
- first: 019-75a.2
  last: 019-76a.1
  opening: 相彼投兔
  lines:
  - {last: 019-75a.3, translation: 68-69}
  - {last: 019-75a.5, translation: 70-71}
  - {last: 019-75a.7, translation: 72-73}
  - {last: 019-76a.1, translation: 74-75}
- first: 019-76a.2
  last: 019-77a.1
  opening: 君子信讒
  lines:
  - {last: 019-76a.3, translation: 80-81}
  - {last: 019-76a.5, translation: 82-83}
  - {last: 019-76a.7, translation: 84-85}
  - {last: 019-77a.1, translation: 86-87}
- first: 019-77a.2
  last: 019-78a.1
  opening: 莫高匪山
  lines:
  - {last: 019-77a.3, translation: 92-93}
  - {last: 019-77a.5, translation: 94-95}
  - {last: 019-77a.7, translation: 96-97}
  - {last: 019-78a.1, translation: 98-99}
