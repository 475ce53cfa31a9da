section: zuo-huan
title:
  zh: 季梁諫追楚師
subtitle:
  zh: 桓公六年
  en: Duke Huan, year 6 (706 BCE)
corrections:
  - {segment: 002-102a.35, old: 『『博, new: 『博, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 002-102a.41, old: 『『絜, new: 『絜, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 002-102a.45, old: 『『嘉, new: 『嘉, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-92a.2
    last: 002-97a.3
    opening: 六年春正
    kind: annals
  - first: 002-99a.2
    last: 002-100a.1
    opening: 六年春自
  - first: 002-100a.2
    last: 002-101a.20
    opening: 楚武王侵
  - first: 002-101a.21
    last: 002-102a.28
    opening: 鬭伯比曰
  - first: 002-102a.29
    last: 002-103a.1
    opening: 對曰夫民
  - first: 002-103a.2
    last: 002-104a.1
    opening: 夏會于成
