section: zuo-xiang
title:
  zh: 祁奚舉賢
subtitle:
  zh: 襄公三年
  en: Duke Xiang, year 3 (570 BCE)
paragraphs:
  - first: 009-41a.2
    last: 009-49a.3
    opening: 三年春楚
    kind: annals
  - first: 009-51a.2
    last: 009-53a.1
    opening: 三年春楚
  - first: 009-53a.2
    last: 009-54a.1
    opening: 公如晉始
  - first: 009-54a.2
    last: 009-55a.1
    opening: 晉為鄭服
  - first: 009-55a.2
    last: 009-57a.1
    opening: 祁奚請老
  - first: 009-57a.2
    last: 009-60a.1
    opening: 六月公會
