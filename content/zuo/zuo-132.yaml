section: zuo-xuan
title:
  zh: 燕姞夢蘭
subtitle:
  zh: 宣公三年
  en: Duke Xuan, year 3 (606 BCE)
paragraphs:
  - first: 007-63a.2
    last: 007-65a.12
    opening: 冬鄭穆公
  - first: 007-65a.13
    last: 007-67a.1
    opening: 又娶于蘇
