section: zuo-xi
title:
  zh: 驪姬譖申生
subtitle:
  zh: 僖公四年
  en: Duke Xi, year 4 (656 BCE)
paragraphs:
  - first: 005-65a.2
    last: 005-66a.12
    opening: 初晉獻公
  - first: 005-66a.13
    last: 005-70a.1
    opening: 公祭之地
