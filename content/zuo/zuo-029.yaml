section: zuo-huan
title:
  zh: 祭仲殺雍糾
subtitle:
  zh: 桓公十五年
  en: Duke Huan, year 15 (697 BCE)
corrections:
  - {segment: 002-227a.13, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 002-227a.21, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-215a.2
    last: 002-224a.6
    opening: 十有五年
    kind: annals
  - first: 002-226a.2
    last: 002-227a.1
    opening: 十五年春
  - first: 002-227a.2
    last: 002-228a.1
    opening: 祭仲專鄭
  - first: 002-228a.2
    last: 002-233a.1
    opening: 六月乙亥
