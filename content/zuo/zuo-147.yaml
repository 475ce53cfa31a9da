section: zuo-xuan
title:
  zh: 宋人及楚人平
subtitle:
  zh: 宣公十五年
  en: Duke Xuan, year 15 (594 BCE)
corrections:
  - {segment: 007-293a.9, old: 能荅。, new: 能答。, reason: Rare graphic form of 答.}
paragraphs:
  - first: 007-279a.2
    last: 007-288a.2
    opening: 十有五年
    kind: annals
  - first: 007-290a.2
    last: 007-291a.1
    opening: 十五年春
  - first: 007-291a.2
    last: 007-292a.14
    opening: 宋人使樂
  - first: 007-292a.15
    last: 007-293a.1
    opening: 楚子將殺
  - first: 007-293a.2
    last: 007-294a.1
    opening: 夏五月楚
