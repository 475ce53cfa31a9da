section: zuo-huan
title:
  zh: 楚人伐絞
subtitle:
  zh: 桓公十二年
  en: Duke Huan, year 12 (700 BCE)
corrections:
  - {segment: 002-186a.2, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 002-186a.6, old: 『『君, new: 『君, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-174a.2
    last: 002-182a.5
    opening: 十有二年
    kind: annals
  - first: 002-184a.2
    last: 002-187a.1
    opening: 十二年夏
  - first: 002-187a.2
    last: 002-189a.1
    opening: 楚伐絞軍
  - first: 002-189a.2
    last: 002-190a.1
    opening: 伐絞之役
