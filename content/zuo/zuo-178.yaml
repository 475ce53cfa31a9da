section: zuo-xiang
title:
  zh: 祁奚舉賢
subtitle:
  zh: 襄公三年
  en: Duke Xiang, year 3 (570 BCE)
corrections:
  - {segment: 009-52a.6, old: 駕、, new: 駕，, reason: Enumeration comma used after a topic.}
  - {segment: 009-52a.8, old: 廖、, new: 廖，, reason: Enumeration comma used after a topic.}
  - {segment: 009-53a.1, old: 心病而, new: 心疾而, reason: 'Received reading 疾, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-54a.7, old: 易不, new: 易，不, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-56a.10, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-56a.21, old: 云，, new: 云：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-41a.2
    last: 009-49a.3
    opening: 三年春楚
    kind: annals
  - first: 009-51a.2
    last: 009-53a.1
    opening: 三年春楚
  - first: 009-53a.2
    last: 009-54a.1
    opening: 公如晉始
  - first: 009-54a.2
    last: 009-55a.1
    opening: 晉為鄭服
  - first: 009-55a.2
    last: 009-57a.1
    opening: 祁奚請老
  - first: 009-57a.2
    last: 009-60a.1
    opening: 六月公會
