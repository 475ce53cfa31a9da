section: zuo-ding
title:
  zh: 齊魯夾谷之會
subtitle:
  zh: 定公十年
  en: Duke Ding, year 10 (500 BCE)
paragraphs:
  - first: 011-174a.2
    last: 011-185a.3
    opening: 十年春王
    kind: annals
  - first: 011-187a.2
    last: 011-188a.1
    opening: 十年春及
  - first: 011-188a.2
    last: 011-188a.23
    opening: 夏公會齊
  - first: 011-188a.24
    last: 011-191a.1
    opening: 齊侯聞之
  - first: 011-191a.2
    last: 011-192a.1
    opening: 齊人來歸
  - first: 011-192a.2
    last: 011-195a.1
    opening: 晉趙鞅圍
