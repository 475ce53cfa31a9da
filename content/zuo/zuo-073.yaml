section: zuo-xi
title:
  zh: 士蒍築蒲與屈
subtitle:
  zh: 僖公五年
  en: Duke Xi, year 5 (655 BCE)
paragraphs:
  - first: 005-71a.2
    last: 005-79a.3
    opening: 五年春晉
    kind: annals
  - first: 005-81a.2
    last: 005-82a.1
    opening: 五年春王
  - first: 005-83a.1
    last: 005-85a.1
    opening: 晉侯使以
  - first: 005-85a.2
    last: 005-87a.1
    opening: 夏公孫茲
  - first: 005-87a.2
    last: 005-88a.1
    opening: 陳轅宣仲
  - first: 005-88a.2
    last: 005-89a.1
    opening: 秋諸侯盟
  - first: 005-89a.2
    last: 005-91a.1
    opening: 楚鬭穀於
