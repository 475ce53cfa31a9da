section: zuo-zhao
title:
  zh: 子產論政寬猛
subtitle:
  zh: 昭公二十年
  en: Duke Zhao, year 20 (522 BCE)
corrections:
  - {segment: 010-497a.5, old: 雚, new: 萑, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-497a.10, old: 雚, new: 萑, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-496a.2
    last: 010-498a.1
    opening: 鄭子產有
  - first: 010-498a.2
    last: 010-500a.1
    opening: 仲尼曰善
