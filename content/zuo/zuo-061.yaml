section: zuo-zhuang
title:
  zh: 新作延廄
subtitle:
  zh: 莊公二十九年
  en: Duke Zhuang, year 29 (665 BCE)
paragraphs:
  - first: 003-332a.2
    last: 003-336a.2
    opening: 二十有九
    kind: annals
  - first: 003-338a.2
    last: 003-343a.1
    opening: 二十九年
