section: zuo-zhuang
title:
  zh: 齊侯來獻戎捷
subtitle:
  zh: 莊公三十一年
  en: Duke Zhuang, year 31 (663 BCE)
paragraphs:
  - first: 003-356a.2
    last: 003-361a.3
    opening: 三十有一
    kind: annals
  - first: 003-363a.2
    last: 003-364a.1
    opening: 三十一年
