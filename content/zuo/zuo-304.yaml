section: zuo-ai
title:
  zh: 吳許越成
subtitle:
  zh: 哀公元年
  en: Duke Ai, year 1 (494 BCE)
corrections:
  - {segment: 012-14a.2, old: 十月, new: 十一月, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-2a.2
    last: 012-6a.3
    opening: 元年春王
    kind: annals
  - first: 012-8a.2
    last: 012-9a.1
    opening: 元年春楚
  - first: 012-9a.2
    last: 012-9a.28
    opening: 吳王夫差
  - first: 012-9a.29
    last: 012-10a.1
    opening: 能布其德
  - first: 012-10a.2
    last: 012-11a.1
    opening: 夏四月齊
  - first: 012-11a.2
    last: 012-11a.25
    opening: 吳之入楚
  - first: 012-11a.26
    last: 012-12a.1
    opening: 對曰國之
  - first: 012-12a.2
    last: 012-13a.1
    opening: 齊侯衛侯
  - first: 012-13a.2
    last: 012-13a.26
    opening: 吳師在陳
  - first: 012-13a.27
    last: 012-14a.1
    opening: 勤恤其民
  - first: 012-14a.2
    last: 012-15a.1
    opening: 冬十一月
