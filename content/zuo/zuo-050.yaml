section: zuo-zhuang
title:
  zh: 虢公晉侯朝王
subtitle:
  zh: 莊公十八年
  en: Duke Zhuang, year 18 (676 BCE)
paragraphs:
  - first: 003-194a.2
    last: 003-197a.2
    opening: 十有八年
    kind: annals
  - first: 003-199a.2
    last: 003-203a.1
    opening: 十八年春
  - first: 003-203a.2
    last: 003-205a.1
    opening: 初楚武王
