section: zuo-ding
title:
  zh: 齊國夏伐魯
subtitle:
  zh: 定公七年
  en: Duke Ding, year 7 (503 BCE)
paragraphs:
  - first: 011-109a.2
    last: 011-117a.2
    opening: 七年春王
    kind: annals
  - first: 011-119a.2
    last: 011-123a.1
    opening: 七年春二
  - first: 011-123a.2
    last: 011-124a.1
    opening: 齊國夏伐
  - first: 011-124a.2
    last: 011-125a.1
    opening: 冬十一月
