section: zuo-zhao
title:
  zh: 子產論伯有為厲
subtitle:
  zh: 昭公七年
  en: Duke Zhao, year 7 (535 BCE)
corrections:
  - {segment: 010-193a.3, old: 晉侯疾, new: 晉侯有疾, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-193a.23, old: （乎）, new: 乎, reason: Editorial parentheses.}
  - {segment: 010-199a.4, old: 臣簡, new: 成簡, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-193a.2
    last: 010-194a.1
    opening: 鄭子產聘
  - first: 010-194a.2
    last: 010-195a.1
    opening: 子產為豐
  - first: 010-195a.2
    last: 010-196a.1
    opening: 鄭人相驚
  - first: 010-196a.2
    last: 010-197a.1
    opening: 及子產適
  - first: 010-197a.2
    last: 010-198a.1
    opening: 子皮之族
  - first: 010-198a.2
    last: 010-200a.1
    opening: 秋八月衛
