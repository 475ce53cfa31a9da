section: zuo-xi
title:
  zh: 許男面縛銜璧
subtitle:
  zh: 僖公六年
  en: Duke Xi, year 6 (654 BCE)
paragraphs:
  - first: 005-96a.2
    last: 005-99a.3
    opening: 六年春王
    kind: annals
  - first: 005-101a.2
    last: 005-104a.1
    opening: 六年春晉
  - first: 005-104a.2
    last: 005-105a.1
    opening: 冬蔡穆侯
