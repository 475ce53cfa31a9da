section: zuo-cheng
title:
  zh: 楚歸晉知罃
subtitle:
  zh: 成公三年
  en: Duke Cheng, year 3 (588 BCE)
corrections:
  - {segment: 008-80a.8, old: 「仲行, new: 「中行, reason: 'Received reading 中, as in siku-zuo.'}
paragraphs:
  - first: 008-57a.2
    last: 008-72a.2
    opening: 三年春王
    kind: annals
  - first: 008-74a.2
    last: 008-77a.1
    opening: 三年春諸
  - first: 008-77a.2
    last: 008-77a.31
    opening: 晉人歸楚
  - first: 008-77a.32
    last: 008-78a.1
    opening: 王曰子歸
  - first: 008-78a.2
    last: 008-80a.1
    opening: 秋叔孫僑
  - first: 008-80a.2
    last: 008-81a.1
    opening: 冬十一月
  - first: 008-81a.2
    last: 008-82a.1
    opening: 十二月甲
  - first: 008-82a.2
    last: 008-84a.1
    opening: 齊侯朝于
  - first: 008-84a.2
    last: 008-85a.1
    opening: 荀罃之在
