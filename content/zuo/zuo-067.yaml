section: zuo-min
title:
  zh: 申生伐東山
subtitle:
  zh: 閔公二年
  en: Duke Min, year 2 (660 BCE)
corrections:
  - {segment: 004-36a.14, old: 謀；, new: 謀，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 004-38a.20, old: 時、, new: 時，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.22, old: 衣、, new: 衣，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.24, old: 佩、, new: 佩，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.40, old: 尨、涼, new: 尨，涼, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.41, old: 冬、, new: 冬，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.43, old: 金、, new: 金，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.45, old: 玦、, new: 玦，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 004-36a.2
    last: 004-36a.26
    opening: 晉侯使大
  - first: 004-36a.27
    last: 004-38a.18
    opening: 公曰寡人
  - first: 004-38a.19
    last: 004-38a.63
    opening: 狐突歎曰
  - first: 004-38a.64
    last: 004-40a.1
    opening: 先丹木曰
  - first: 004-40a.2
    last: 004-42a.11
    opening: 成風聞成
