section: zuo-cheng
title:
  zh: 伯宗問梁山崩
subtitle:
  zh: 成公五年
  en: Duke Cheng, year 5 (586 BCE)
paragraphs:
  - first: 008-105a.2
    last: 008-111a.10
    opening: 五年春王
    kind: annals
  - first: 008-113a.2
    last: 008-115a.1
    opening: 五年春原
  - first: 008-115a.2
    last: 008-117a.1
    opening: 孟獻子如
  - first: 008-117a.2
    last: 008-118a.1
    opening: 梁山崩晉
  - first: 008-118a.2
    last: 008-123a.1
    opening: 許靈公愬
