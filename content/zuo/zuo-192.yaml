section: zuo-xiang
title:
  zh: 魏絳論居安思危
subtitle:
  zh: 襄公十一年
  en: Duke Xiang, year 11 (562 BCE)
corrections:
  - {segment: 009-267a.48, old: 賞、, new: 賞，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-264a.2
    last: 009-265a.7
    opening: 九月諸侯
  - first: 009-265a.8
    last: 009-267a.10
    opening: 十二月戊
  - first: 009-267a.11
    last: 009-268a.1
    opening: 辭曰夫和
  - first: 009-268a.2
    last: 009-269a.1
    opening: 秦庶長鮑
