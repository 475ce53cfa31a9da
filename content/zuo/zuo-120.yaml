section: zuo-wen
title:
  zh: 秦晉河曲之戰
subtitle:
  zh: 文公十二年
  en: Duke Wen, year 12 (615 BCE)
paragraphs:
  - first: 006-225a.2
    last: 006-232a.2
    opening: 十有二年
    kind: annals
  - first: 006-234a.2
    last: 006-239a.1
    opening: 十二年春
  - first: 006-239a.2
    last: 006-239a.28
    opening: 秦伯使西
  - first: 006-240a.2
    last: 006-243a.1
    opening: 秦為令狐
  - first: 006-243a.2
    last: 006-245a.1
    opening: 十二月戊
  - first: 006-245a.2
    last: 006-246a.1
    opening: 城諸及鄆
