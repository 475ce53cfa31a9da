section: zuo-xiang
title:
  zh: 齊侯滅萊
subtitle:
  zh: 襄公六年
  en: Duke Xiang, year 6 (567 BCE)
paragraphs:
  - first: 009-117a.2
    last: 009-124a.3
    opening: 六年春王
    kind: annals
  - first: 009-126a.2
    last: 009-127a.1
    opening: 六年春杞
  - first: 009-127a.2
    last: 009-129a.1
    opening: 宋華弱與
  - first: 009-129a.2
    last: 009-133a.1
    opening: 秋滕成公
  - first: 009-133a.2
    last: 009-135a.1
    opening: 十一月齊
