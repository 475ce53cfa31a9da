section: zuo-ai
title:
  zh: 芋尹蓋以尸將命
subtitle:
  zh: 哀公十五年
  en: Duke Ai, year 15 (480 BCE)
corrections:
  - {segment: 012-281a.5, old: 寡君, new: 寡人, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-268a.2
    last: 012-275a.2
    opening: 十有五年
    kind: annals
  - first: 012-277a.2
    last: 012-278a.1
    opening: 十五年春
  - first: 012-278a.2
    last: 012-278a.23
    opening: 夏楚子西
  - first: 012-278a.24
    last: 012-279a.1
    opening: 廢日共積
  - first: 012-279a.2
    last: 012-280a.1
    opening: 秋齊陳瓘
  - first: 012-280a.2
    last: 012-282a.1
    opening: 冬及齊平
