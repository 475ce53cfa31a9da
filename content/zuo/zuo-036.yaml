section: zuo-zhuang
title:
  zh: 楚武王卒于伐隨
subtitle:
  zh: 莊公四年
  en: Duke Zhuang, year 4 (690 BCE)
paragraphs:
  - first: 003-35a.2
    last: 003-41a.3
    opening: 四年春王
    kind: annals
  - first: 003-43a.2
    last: 003-44a.1
    opening: 四年春王
  - first: 003-44a.2
    last: 003-45a.1
    opening: 紀侯不能
