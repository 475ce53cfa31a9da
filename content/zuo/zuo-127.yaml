section: zuo-wen
title:
  zh: 季文子逐莒僕
subtitle:
  zh: 文公十八年
  en: Duke Wen, year 18 (609 BCE)
corrections:
  - {segment: 006-384a.48, old: 僕, new: 僕，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-384a.53, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
  - {segment: 006-384a.55, old: 器、, new: 器，, reason: Enumeration comma used after a topic.}
  - {segment: 006-385a.1, old: 。」, new: 。, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-385a.2, old: 「昔, new: 昔, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-386a.2, old: 「昔, new: 昔, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-386a.6, old: 物。, new: 物，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-386a.10, old: 少暭氏, new: 少皞氏, reason: Rare graphic form of 皞.}
  - {segment: 006-387a.2, old: 「舜, new: 舜, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 006-384a.2
    last: 006-384a.14
    opening: 莒紀公生
  - first: 006-384a.15
    last: 006-384a.52
    opening: 公問其故
  - first: 006-384a.53
    last: 006-385a.26
    opening: 其人則盜
  - first: 006-385a.27
    last: 006-386a.30
    opening: 舉八元使
  - first: 006-386a.31
    last: 006-388a.1
    opening: 縉雲氏有
  - first: 006-388a.2
    last: 006-388a.11
    opening: 宋武氏之
