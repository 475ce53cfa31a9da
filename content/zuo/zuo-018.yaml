section: zuo-huan
title:
  zh: 周鄭繻葛之戰
subtitle:
  zh: 桓公五年
  en: Duke Huan, year 5 (707 BCE)
paragraphs:
  - first: 002-71a.2
    last: 002-79a.3
    opening: 五年春正
    kind: annals
  - first: 002-81a.2
    last: 002-83a.1
    opening: 五年春正
  - first: 002-83a.2
    last: 002-86a.1
    opening: 王奪鄭伯
  - first: 002-86a.2
    last: 002-88a.1
    opening: 戰于繻葛
  - first: 002-88a.2
    last: 002-91a.1
    opening: 仍叔之子
