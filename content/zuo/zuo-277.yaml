section: zuo-zhao
title:
  zh: 晏子論禳彗
subtitle:
  zh: 昭公二十六年
  en: Duke Zhao, year 26 (516 BCE)
corrections:
  - {segment: 010-640a.6, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 010-640a.8, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-641a.41, old: 我不, new: 「善哉！我不, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-641a.65, old: 夫禮、, new: '', reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-640a.2
    last: 010-641a.1
    opening: 齊有彗星
  - first: 010-641a.2
    last: 010-641a.27
    opening: 齊侯與晏
  - first: 010-641a.28
    last: 010-642a.1
    opening: 公曰善哉
