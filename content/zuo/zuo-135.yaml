section: zuo-xuan
title:
  zh: 高固來逆叔姬
subtitle:
  zh: 宣公五年
  en: Duke Xuan, year 5 (604 BCE)
paragraphs:
  - first: 007-87a.2
    last: 007-92a.2
    opening: 五年春公
    kind: annals
  - first: 007-94a.2
    last: 007-99a.1
    opening: 五年春公
