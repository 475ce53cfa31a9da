section: zuo-zhao
title:
  zh: 伍員奔吳
subtitle:
  zh: 昭公二十年
  en: Duke Zhao, year 20 (522 BCE)
corrections:
  - {segment: 010-478a.31, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-479a.15, old: 棠尹, new: 棠君, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-471a.2
    last: 010-475a.3
    opening: 二十年春
    kind: annals
  - first: 010-477a.2
    last: 010-478a.1
    opening: 二十年春
  - first: 010-478a.2
    last: 010-478a.21
    opening: 費無極言
  - first: 010-478a.22
    last: 010-479a.1
    opening: 王曰言出
  - first: 010-479a.2
    last: 010-480a.1
    opening: 無極曰奢
  - first: 010-480a.2
    last: 010-481a.1
    opening: 員如吳言
  - first: 010-481a.2
    last: 010-482a.1
    opening: 宋元公無
