section: zuo-xuan
title:
  zh: 燕姞夢蘭
subtitle:
  zh: 宣公三年
  en: Duke Xuan, year 3 (606 BCE)
corrections:
  - {segment: 007-64a.7, old: 余、, new: 余，, reason: Enumeration comma used after a topic.}
  - {segment: 007-65a.25, old: 姞、, new: 姞，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 007-63a.2
    last: 007-65a.12
    opening: 冬鄭穆公
  - first: 007-65a.13
    last: 007-67a.1
    opening: 又娶于蘇
