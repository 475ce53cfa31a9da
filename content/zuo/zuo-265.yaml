section: zuo-zhao
title:
  zh: 衛齊豹之亂
subtitle:
  zh: 昭公二十年
  en: Duke Zhao, year 20 (522 BCE)
corrections:
  - {segment: 010-486a.20, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-482a.2
    last: 010-483a.1
    opening: 衛公孟縶
  - first: 010-483a.2
    last: 010-484a.1
    opening: 初齊豹見
  - first: 010-484a.2
    last: 010-485a.12
    opening: 丙辰衛侯
  - first: 010-485a.13
    last: 010-486a.20
    opening: 過齊氏使
  - first: 010-486a.21
    last: 010-487a.1
    opening: 主人曰君
  - first: 010-487a.2
    last: 010-488a.1
    opening: 齊氏之宰
  - first: 010-488a.2
    last: 010-490a.1
    opening: 衛侯告寧
  - first: 010-490a.2
    last: 010-491a.22
    opening: 宋華向之
  - first: 010-491a.23
    last: 010-492a.1
    opening: 冬十月公
