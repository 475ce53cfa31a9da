section: zuo-yin
title:
  zh: 滕薛爭長
subtitle:
  zh: 隱公十一年
  en: Duke Yin, year 11 (712 BCE)
corrections:
  - {segment: 001-198a.4, old: 『周, new: 周, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-192a.2
    last: 001-195a.3
    opening: 十有一年
    kind: annals
  - first: 001-197a.2
    last: 001-199a.1
    opening: 十一年春
  - first: 001-199a.2
    last: 001-202a.1
    opening: 夏公會鄭
