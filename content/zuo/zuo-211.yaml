section: zuo-xiang
title:
  zh: 穆叔論三不朽
subtitle:
  zh: 襄公二十四年
  en: Duke Xiang, year 24 (549 BCE)
corrections:
  - {segment: 009-570a.7, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-556a.2
    last: 009-568a.2
    opening: 二十有四
    kind: annals
  - first: 009-570a.2
    last: 009-571a.1
    opening: 二十四年
