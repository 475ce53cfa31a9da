section: zuo-xiang
title:
  zh: 孟獻子請城虎牢
subtitle:
  zh: 襄公二年
  en: Duke Xiang, year 2 (571 BCE)
corrections:
  - {segment: 009-32a.5, old: 婦、, new: 婦，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-18a.2
    last: 009-27a.2
    opening: 二年春王
    kind: annals
  - first: 009-29a.2
    last: 009-31a.1
    opening: 二年春鄭
  - first: 009-31a.2
    last: 009-33a.1
    opening: 夏齊姜薨
  - first: 009-33a.2
    last: 009-34a.1
    opening: 齊侯使諸
  - first: 009-34a.2
    last: 009-37a.1
    opening: 鄭成公疾
  - first: 009-37a.2
    last: 009-40a.1
    opening: 穆叔聘于
