section: zuo-zhao
title:
  zh: 子產論伯有為厲
subtitle:
  zh: 昭公七年
  en: Duke Zhao, year 7 (535 BCE)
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
