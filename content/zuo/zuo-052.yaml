section: zuo-zhuang
title:
  zh: 王子穨樂及徧舞
subtitle:
  zh: 莊公二十年
  en: Duke Zhuang, year 20 (674 BCE)
corrections:
  - {segment: 003-223a.11, old: 也, new: 也。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 003-223a.12, old: 夫。, new: 夫, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 003-217a.2
    last: 003-220a.3
    opening: 二十年春
    kind: annals
  - first: 003-222a.2
    last: 003-224a.1
    opening: 二十年春
