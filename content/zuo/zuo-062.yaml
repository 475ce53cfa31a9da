section: zuo-zhuang
title:
  zh: 子文毀家紓難
subtitle:
  zh: 莊公三十年
  en: Duke Zhuang, year 30 (664 BCE)
paragraphs:
  - first: 003-344a.2
    last: 003-350a.2
    opening: 三十年春
    kind: annals
  - first: 003-352a.2
    last: 003-355a.1
    opening: 三十年春
