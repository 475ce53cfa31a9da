section: zuo-xuan
title:
  zh: 諸侯盟于黑壤
subtitle:
  zh: 宣公七年
  en: Duke Xuan, year 7 (602 BCE)
paragraphs:
  - first: 007-112a.2
    last: 007-116a.7
    opening: 七年春衛
    kind: annals
  - first: 007-118a.2
    last: 007-121a.1
    opening: 七年春衛
  - first: 007-121a.2
    last: 007-123a.1
    opening: 鄭及晉平
