section: zuo-zhuang
title:
  zh: 有神降于莘
subtitle:
  zh: 莊公三十二年
  en: Duke Zhuang, year 32 (662 BCE)
corrections:
  - {segment: 003-377a.12, old: 神、, new: 神，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 003-365a.2
    last: 003-371a.2
    opening: 三十有二
    kind: annals
  - first: 003-373a.2
    last: 003-375a.1
    opening: 三十二年
  - first: 003-375a.2
    last: 003-378a.1
    opening: 秋七月有
  - first: 003-378a.2
    last: 003-380a.1
    opening: 初公築臺
  - first: 003-380a.2
    last: 003-380a.10
    opening: 八月癸亥
