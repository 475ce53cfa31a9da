section: zuo-xuan
title:
  zh: 晉人殺先縠
subtitle:
  zh: 宣公十三年
  en: Duke Xuan, year 13 (596 BCE)
paragraphs:
  - first: 007-255a.2
    last: 007-258a.3
    opening: 十有三年
    kind: annals
  - first: 007-260a.2
    last: 007-264a.1
    opening: 十三年春
  - first: 007-264a.2
    last: 007-265a.1
    opening: 清丘之盟
