section: zuo-cheng
title:
  zh: 魯作丘甲
subtitle:
  zh: 成公元年
  en: Duke Cheng, year 1 (590 BCE)
corrections:
  - {segment: 008-10a.2, old: 春。, new: 春，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-2a.2
    last: 008-8a.2
    opening: 元年春王
    kind: annals
  - first: 008-10a.2
    last: 008-14a.1
    opening: 元年春晉
  - first: 008-14a.3
    last: 008-15a.1
    opening: 冬臧宣叔
