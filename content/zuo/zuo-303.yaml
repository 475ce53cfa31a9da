section: zuo-ding
title:
  zh: 子貢觀執玉
subtitle:
  zh: 定公十五年
  en: Duke Ding, year 15 (495 BCE)
corrections:
  - {segment: 011-292a.1, old: 袝, new: 祔, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-271a.2
    last: 011-284a.3
    opening: 十有五年
    kind: annals
  - first: 011-286a.2
    last: 011-287a.1
    opening: 十五年春
  - first: 011-287a.2
    last: 011-294a.1
    opening: 吳之入楚
  - first: 011-294a.2
    last: 011-294a.4
    opening: 冬城漆書
