section: zuo-ai
title:
  zh: 晉鄭鐵之戰
subtitle:
  zh: 哀公二年
  en: Duke Ai, year 2 (493 BCE)
corrections:
  - {segment: 012-26a.1, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 012-29a.5, old: 太子, new: 大子, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-16a.2
    last: 012-22a.4
    opening: 二年春王
    kind: annals
  - first: 012-24a.2
    last: 012-25a.1
    opening: 二年春伐
  - first: 012-25a.2
    last: 012-28a.1
    opening: 初衛侯遊
  - first: 012-28a.2
    last: 012-28a.24
    opening: 秋八月齊
  - first: 012-28a.25
    last: 012-29a.1
    opening: 簡子誓曰
  - first: 012-29a.2
    last: 012-29a.24
    opening: 甲戌將戰
  - first: 012-29a.25
    last: 012-30a.1
    opening: 羅無勇麇
  - first: 012-30a.2
    last: 012-31a.9
    opening: 鄭人擊簡
  - first: 012-31a.10
    last: 012-32a.1
    opening: 止而與之
  - first: 012-32a.2
    last: 012-33a.1
    opening: 吳洩庸如
