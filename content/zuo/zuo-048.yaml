section: zuo-zhuang
title:
  zh: 鄭伯治雍糾之亂
subtitle:
  zh: 莊公十六年
  en: Duke Zhuang, year 16 (678 BCE)
paragraphs:
  - first: 003-172a.2
    last: 003-176a.2
    opening: 十有六年
    kind: annals
  - first: 003-178a.2
    last: 003-180a.1
    opening: 十六年夏
  - first: 003-180a.2
    last: 003-184a.1
    opening: 鄭伯治與
  - first: 003-184a.2
    last: 003-185a.1
    opening: 初晉武公
