section: shijing-xiao-ya-nan-you-jia-yu
title:
  zh: 采芑
translationSource: corpus/shijing/shijing183.txt
paragraphs:
- first: 017-56a.2
  last: 017-56a.13
  opening: 薄言采芑
  lines:
  - {last: 017-56a.4, translation: 10-12}
  - {last: 017-56a.7, translation: 13-15}
  - {last: 017-56a.10, translation: 16-18}
  - {last: 017-56a.13, translation: 19-21}
- first: 017-57a.2
  last: 017-58a.1
  opening: 薄言采芑
  lines:
  - {last: 017-57a.4, translation: 28-30}
  - {last: 017-57a.7, translation: 31-33}
  - {last: 017-57a.10, translation: 34-36}
  - {last: 017-58a.1, translation: 37-39}
- first: 017-58a.2
  last: 017-58a.13
  opening: 鴥彼飛隼
  lines:
  - {last: 017-58a.4, translation: 46-48}
  - {last: 017-58a.7, translation: 49-51}
  - {last: 017-58a.10, translation: 52-54}
  - {last: 017-58a.13, translation: 55-57}
- first: 017-59a.2
  last: 017-60a.1
  opening: 蠢爾蠻荊
  lines:
  - {last: 017-59a.3, translation: 65-66}
  - {last: 017-59a.5, translation: 67-68}
  - {last: 017-59a.7, translation: 69-70}
  - {last: 017-59a.10, translation: 71-73}
  - {last: 017-60a.1, translation: 74-76}
