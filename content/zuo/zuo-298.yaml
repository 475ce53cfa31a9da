section: zuo-ding
title:
  zh: 侯犯以郈叛
subtitle:
  zh: 定公十年
  en: Duke Ding, year 10 (500 BCE)
retained:
  - {segment: 011-196a.63, text: 侯犯, reason: The full name; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 011-195a.2
    last: 011-196a.1
    opening: 初叔孫成
  - first: 011-196a.2
    last: 011-196a.17
    opening: 秋二子及
  - first: 011-196a.18
    last: 011-196a.33
    opening: 侯犯從之
  - first: 011-196a.34
    last: 011-197a.1
    opening: 侯犯曰諾
  - first: 011-197a.2
    last: 011-198a.1
    opening: 宋公子地
  - first: 011-198a.2
    last: 011-199a.1
    opening: 武叔聘于
