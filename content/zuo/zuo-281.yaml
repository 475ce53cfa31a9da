section: zuo-zhao
title:
  zh: 魏獻子舉賢
subtitle:
  zh: 昭公二十八年
  en: Duke Zhao, year 28 (514 BCE)
paragraphs:
  - first: 010-675a.2
    last: 010-675a.16
    opening: 秋晉韓宣
  - first: 010-675a.17
    last: 010-676a.21
    opening: 謂賈辛司
  - first: 010-676a.22
    last: 010-677a.1
    opening: 詩曰唯此
  - first: 010-677a.2
    last: 010-677a.30
    opening: 賈辛將適
  - first: 010-677a.31
    last: 010-679a.1
    opening: 今子少不
  - first: 010-679a.2
    last: 010-680a.1
    opening: 冬梗陽人
