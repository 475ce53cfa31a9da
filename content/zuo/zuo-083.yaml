section: zuo-xi
title:
  zh: 慶鄭諫閉糴
subtitle:
  zh: 僖公十四年
  en: Duke Xi, year 14 (646 BCE)
paragraphs:
  - first: 005-207a.2
    last: 005-211a.3
    opening: 十有四年
    kind: annals
  - first: 005-213a.2
    last: 005-216a.1
    opening: 十四年春
  - first: 005-216a.2
    last: 005-217a.1
    opening: 冬秦饑使
