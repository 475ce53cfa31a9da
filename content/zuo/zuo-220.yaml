section: zuo-xiang
title:
  zh: 七子賦詩言志
subtitle:
  zh: 襄公二十七年
  en: Duke Xiang, year 27 (546 BCE)
corrections:
  - {segment: 009-683a.31, old: 」；, new: 」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-683a.2
    last: 009-683a.21
    opening: 鄭伯享趙
  - first: 009-683a.22
    last: 009-684a.1
    opening: 子西賦黍
  - first: 009-684a.2
    last: 009-685a.1
    opening: 卒享文子
  - first: 009-685a.2
    last: 009-685a.36
    opening: 宋左師請
  - first: 009-685a.37
    last: 009-687a.1
    opening: 削而投之
