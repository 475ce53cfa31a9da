section: zuo-xiang
title:
  zh: 崔氏之滅
subtitle:
  zh: 襄公二十七年
  en: Duke Xiang, year 27 (546 BCE)
corrections:
  - {segment: 009-687a.8, old: 有病, new: 有疾, reason: 'Received reading 疾, as in siku-zuo.'}
  - {segment: 009-687a.15, old: 崔、, new: 崔，, reason: Enumeration comma used after a topic.}
  - {segment: 009-687a.32, old: 彼、, new: 彼，, reason: Enumeration comma used after a topic.}
  - {segment: 009-691a.5, old: 司厤過, new: 司歷過, reason: Rare graphic form of 歷.}
retained:
  - {segment: 009-692a.1, text: 失, reason: False lead from misalignment; the text is the received reading.}
paragraphs:
  - first: 009-687a.2
    last: 009-688a.1
    opening: 齊崔杼生
  - first: 009-688a.2
    last: 009-689a.1
    opening: 九月庚辰
  - first: 009-689a.2
    last: 009-692a.1
    opening: 楚薳罷如
