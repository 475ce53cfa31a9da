section: zuo-zhao
title:
  zh: 王子朝告諸侯
subtitle:
  zh: 昭公二十六年
  en: Duke Zhao, year 26 (516 BCE)
corrections:
  - {segment: 010-636a.33, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
  - {segment: 010-636a.9, old: 「, new: '', reason: Unbalanced quotation mark.}
  - {segment: 010-637a.2, old: 「, new: '', reason: Repeated opening mark inside a continuing quotation.}
  - {segment: 010-638a.2, old: 「, new: '', reason: Repeated opening mark inside a continuing quotation.}
retained:
  - {segment: 010-635a.20, text: 使, reason: sbck-zuo also has 使.}
paragraphs:
  - first: 010-635a.2
    last: 010-635a.17
    opening: 冬十月丙
  - first: 010-635a.18
    last: 010-636a.20
    opening: 甲戌盟于
  - first: 010-636a.21
    last: 010-636a.42
    opening: 諸侯釋位
  - first: 010-636a.43
    last: 010-637a.20
    opening: 在定王六
  - first: 010-637a.21
    last: 010-640a.1
    opening: 茲不穀震
