section: zuo-ai
title:
  zh: 楚昭王不祭河
subtitle:
  zh: 哀公六年
  en: Duke Ai, year 6 (489 BCE)
corrections:
  - {segment: 012-98a.11, old: 雎, new: 睢, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-96a.38, old: 壁, new: 塗, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-81a.2
    last: 012-90a.2
    opening: 六年春城
    kind: annals
  - first: 012-92a.2
    last: 012-94a.1
    opening: 六年春晉
  - first: 012-94a.2
    last: 012-96a.1
    opening: 齊陳乞偽
  - first: 012-96a.2
    last: 012-96a.36
    opening: 秋七月楚
  - first: 012-96a.37
    last: 012-98a.1
    opening: 與子西子
  - first: 012-98a.2
    last: 012-100a.1
    opening: 初昭王有
  - first: 012-100a.2
    last: 012-101a.1
    opening: 八月齊邴
  - first: 012-101a.2
    last: 012-102a.1
    opening: 陳僖子使
  - first: 012-102a.2
    last: 012-103a.1
    opening: 冬十月丁
  - first: 012-103a.2
    last: 012-104a.1
    opening: 公使朱毛
