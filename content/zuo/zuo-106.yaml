section: zuo-xi
title:
  zh: 蹇叔哭師
subtitle:
  zh: 僖公三十二年
  en: Duke Xi, year 32 (628 BCE)
paragraphs:
  - first: 005-549a.2
    last: 005-552a.3
    opening: 三十有二
    kind: annals
  - first: 005-554a.2
    last: 005-556a.1
    opening: 三十二年
  - first: 005-556a.2
    last: 005-557a.19
    opening: 冬晉文公
  - first: 005-557a.20
    last: 005-558a.1
    opening: 公辭焉召
