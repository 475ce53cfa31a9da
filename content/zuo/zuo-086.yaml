section: zuo-xi
title:
  zh: 六鷁退飛過宋都
subtitle:
  zh: 僖公十六年
  en: Duke Xi, year 16 (644 BCE)
paragraphs:
  - first: 005-252a.2
    last: 005-256a.10
    opening: 十有六年
    kind: annals
  - first: 005-258a.2
    last: 005-259a.1
    opening: 十六年春
  - first: 005-259a.2
    last: 005-264a.1
    opening: 夏齊伐厲
