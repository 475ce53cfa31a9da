section: zuo-zhuang
title:
  zh: 御孫諫丹楹刻桷
subtitle:
  zh: 莊公二十四年
  en: Duke Zhuang, year 24 (670 BCE)
corrections:
  - {segment: 003-277a.7, old: 儉、, new: 儉，, reason: Enumeration comma used after a topic.}
  - {segment: 003-277a.9, old: 侈、, new: 侈，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 003-265a.2
    last: 003-275a.2
    opening: 二十有四
    kind: annals
  - first: 003-277a.2
    last: 003-278a.1
    opening: 二十四年
  - first: 003-278a.2
    last: 003-279a.1
    opening: 秋哀姜至
  - first: 003-279a.2
    last: 003-280a.1
    opening: 晉士蒍又
