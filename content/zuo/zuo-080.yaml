section: zuo-xi
title:
  zh: 晉惠公受玉惰
subtitle:
  zh: 僖公十一年
  en: Duke Xi, year 11 (649 BCE)
corrections:
  - {segment: 005-180a.13, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 005-180a.15, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 005-174a.2
    last: 005-177a.3
    opening: 十有一年
    kind: annals
  - first: 005-179a.2
    last: 005-181a.1
    opening: 十一年春
  - first: 005-181a.2
    last: 005-183a.1
    opening: 夏揚拒泉
