section: zuo-xiang
title:
  zh: 北宮文子論威儀
subtitle:
  zh: 襄公三十一年
  en: Duke Xiang, year 31 (542 BCE)
corrections:
  - {segment: 009-831a.4, old: 之儀, new: 之威儀, reason: 威 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 009-831a.25, old: 可以終世。, new: 不可以終。, reason: 'Received reading 不, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-831a.2
    last: 009-831a.25
    opening: 衛侯在楚
  - first: 009-831a.26
    last: 009-831a.62
    opening: 公曰善哉
  - first: 009-831a.63
    last: 009-831a.90
    opening: 紂囚文王
