section: zuo-xiang
title:
  zh: 甯惠子遺命
subtitle:
  zh: 襄公二十年
  en: Duke Xiang, year 20 (553 BCE)
corrections:
  - {segment: 009-467a.4, old: 履、其, new: 履，其, reason: Enumeration comma used after a topic.}
  - {segment: 009-469a.16, old: 也：, new: 也；, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-454a.2
    last: 009-462a.2
    opening: 二十年春
    kind: annals
  - first: 009-464a.2
    last: 009-467a.1
    opening: 二十年春
  - first: 009-467a.2
    last: 009-470a.1
    opening: 蔡公子燮
  - first: 009-470a.2
    last: 009-472a.1
    opening: 齊子初聘
  - first: 009-472a.2
    last: 009-473a.1
    opening: 衛甯惠子
